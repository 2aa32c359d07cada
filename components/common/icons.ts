import add from '@fluentui/svg-icons/icons/add_24_regular.svg';
import bell from '@fluentui/svg-icons/icons/alert_24_regular.svg';
import refresh from '@fluentui/svg-icons/icons/arrow_clockwise_24_regular.svg';
import arrowDown from '@fluentui/svg-icons/icons/arrow_down_24_regular.svg';
import download from '@fluentui/svg-icons/icons/arrow_download_24_regular.svg';
import undo from '@fluentui/svg-icons/icons/arrow_undo_24_regular.svg';
import arrowUp from '@fluentui/svg-icons/icons/arrow_up_24_regular.svg';
import upload from '@fluentui/svg-icons/icons/arrow_upload_24_regular.svg';
import attach from '@fluentui/svg-icons/icons/attach_24_regular.svg';
import scan from '@fluentui/svg-icons/icons/barcode_scanner_24_regular.svg';
import organisation from '@fluentui/svg-icons/icons/building_24_regular.svg';
import store from '@fluentui/svg-icons/icons/building_shop_24_regular.svg';
import calculator from '@fluentui/svg-icons/icons/calculator_24_regular.svg';
import calendar from '@fluentui/svg-icons/icons/calendar_ltr_24_regular.svg';
import call from '@fluentui/svg-icons/icons/call_24_regular.svg';
import camera from '@fluentui/svg-icons/icons/camera_24_regular.svg';
import check from '@fluentui/svg-icons/icons/checkmark_24_regular.svg';
import checkCircleFilled from '@fluentui/svg-icons/icons/checkmark_circle_24_filled.svg';
import checkCircle from '@fluentui/svg-icons/icons/checkmark_circle_24_regular.svg';
import chevronDown from '@fluentui/svg-icons/icons/chevron_down_24_regular.svg';
import chevronLeft from '@fluentui/svg-icons/icons/chevron_left_24_regular.svg';
import chevronRight from '@fluentui/svg-icons/icons/chevron_right_24_regular.svg';
import chevronUp from '@fluentui/svg-icons/icons/chevron_up_24_regular.svg';
import circle from '@fluentui/svg-icons/icons/circle_24_regular.svg';
import clipboard from '@fluentui/svg-icons/icons/clipboard_task_24_regular.svg';
import clock from '@fluentui/svg-icons/icons/clock_24_regular.svg';
import cloudUpload from '@fluentui/svg-icons/icons/cloud_arrow_up_24_regular.svg';
import cloudCheck from '@fluentui/svg-icons/icons/cloud_checkmark_24_regular.svg';
import offline from '@fluentui/svg-icons/icons/cloud_off_24_regular.svg';
import comment from '@fluentui/svg-icons/icons/comment_24_regular.svg';
import copy from '@fluentui/svg-icons/icons/copy_24_regular.svg';
import deleteIcon from '@fluentui/svg-icons/icons/delete_24_regular.svg';
import directions from '@fluentui/svg-icons/icons/directions_24_regular.svg';
import close from '@fluentui/svg-icons/icons/dismiss_24_regular.svg';
import closeCircle from '@fluentui/svg-icons/icons/dismiss_circle_24_regular.svg';
import document from '@fluentui/svg-icons/icons/document_24_regular.svg';
import edit from '@fluentui/svg-icons/icons/edit_24_regular.svg';
import error from '@fluentui/svg-icons/icons/error_circle_24_regular.svg';
import eye from '@fluentui/svg-icons/icons/eye_24_regular.svg';
import flag from '@fluentui/svg-icons/icons/flag_24_regular.svg';
import torch from '@fluentui/svg-icons/icons/flashlight_24_regular.svg';
import torchOff from '@fluentui/svg-icons/icons/flashlight_off_24_regular.svg';
import folderFilled from '@fluentui/svg-icons/icons/folder_24_filled.svg';
import folder from '@fluentui/svg-icons/icons/folder_24_regular.svg';
import zoomFit from '@fluentui/svg-icons/icons/full_screen_maximize_24_regular.svg';
import historyFilled from '@fluentui/svg-icons/icons/history_24_filled.svg';
import history from '@fluentui/svg-icons/icons/history_24_regular.svg';
import image from '@fluentui/svg-icons/icons/image_24_regular.svg';
import images from '@fluentui/svg-icons/icons/image_multiple_24_regular.svg';
import imageOff from '@fluentui/svg-icons/icons/image_off_24_regular.svg';
import info from '@fluentui/svg-icons/icons/info_24_regular.svg';
import locationFilled from '@fluentui/svg-icons/icons/location_24_filled.svg';
import location from '@fluentui/svg-icons/icons/location_24_regular.svg';
import locationOff from '@fluentui/svg-icons/icons/location_off_24_regular.svg';
import lockFilled from '@fluentui/svg-icons/icons/lock_closed_24_filled.svg';
import lock from '@fluentui/svg-icons/icons/lock_closed_24_regular.svg';
import unlock from '@fluentui/svg-icons/icons/lock_open_24_regular.svg';
import mail from '@fluentui/svg-icons/icons/mail_24_regular.svg';
import map from '@fluentui/svg-icons/icons/map_24_regular.svg';
import money from '@fluentui/svg-icons/icons/money_24_regular.svg';
import more from '@fluentui/svg-icons/icons/more_horizontal_24_filled.svg';
import myLocation from '@fluentui/svg-icons/icons/my_location_24_regular.svg';
import design from '@fluentui/svg-icons/icons/paint_brush_24_regular.svg';
import peopleFilled from '@fluentui/svg-icons/icons/people_24_filled.svg';
import people from '@fluentui/svg-icons/icons/people_24_regular.svg';
import personFilled from '@fluentui/svg-icons/icons/person_24_filled.svg';
import person from '@fluentui/svg-icons/icons/person_24_regular.svg';
import personAdd from '@fluentui/svg-icons/icons/person_add_24_regular.svg';
import personDelete from '@fluentui/svg-icons/icons/person_delete_24_regular.svg';
import play from '@fluentui/svg-icons/icons/play_24_regular.svg';
import prohibited from '@fluentui/svg-icons/icons/prohibited_24_regular.svg';
import receipt from '@fluentui/svg-icons/icons/receipt_24_regular.svg';
import ruler from '@fluentui/svg-icons/icons/ruler_24_regular.svg';
import search from '@fluentui/svg-icons/icons/search_24_regular.svg';
import selectAll from '@fluentui/svg-icons/icons/select_all_on_24_regular.svg';
import send from '@fluentui/svg-icons/icons/send_24_regular.svg';
import settingsFilled from '@fluentui/svg-icons/icons/settings_24_filled.svg';
import settings from '@fluentui/svg-icons/icons/settings_24_regular.svg';
import shield from '@fluentui/svg-icons/icons/shield_24_regular.svg';
import signOut from '@fluentui/svg-icons/icons/sign_out_24_regular.svg';
import subtract from '@fluentui/svg-icons/icons/subtract_24_regular.svg';
import table from '@fluentui/svg-icons/icons/table_24_regular.svg';
import tag from '@fluentui/svg-icons/icons/tag_24_regular.svg';
import vendorFilled from '@fluentui/svg-icons/icons/vehicle_truck_24_filled.svg';
import vendor from '@fluentui/svg-icons/icons/vehicle_truck_24_regular.svg';
import warning from '@fluentui/svg-icons/icons/warning_24_regular.svg';
import zoomIn from '@fluentui/svg-icons/icons/zoom_in_24_regular.svg';
import zoomOut from '@fluentui/svg-icons/icons/zoom_out_24_regular.svg';

export const icons = {
  add,
  arrowDown,
  arrowUp,
  attach,
  bell,
  calculator,
  calendar,
  call,
  camera,
  check,
  checkCircle,
  checkCircleFilled,
  chevronDown,
  chevronLeft,
  chevronRight,
  chevronUp,
  circle,
  clipboard,
  clock,
  close,
  closeCircle,
  cloudCheck,
  cloudUpload,
  comment,
  copy,
  delete: deleteIcon,
  design,
  directions,
  document,
  download,
  edit,
  error,
  eye,
  flag,
  folder,
  folderFilled,
  history,
  historyFilled,
  image,
  imageOff,
  images,
  info,
  location,
  locationFilled,
  locationOff,
  lock,
  lockFilled,
  mail,
  map,
  money,
  more,
  myLocation,
  offline,
  organisation,
  people,
  peopleFilled,
  person,
  personAdd,
  personDelete,
  personFilled,
  play,
  prohibited,
  receipt,
  refresh,
  ruler,
  scan,
  search,
  selectAll,
  send,
  settings,
  settingsFilled,
  shield,
  signOut,
  store,
  subtract,
  table,
  tag,
  torch,
  torchOff,
  undo,
  unlock,
  upload,
  vendor,
  vendorFilled,
  warning,
  zoomFit,
  zoomIn,
  zoomOut,
};
