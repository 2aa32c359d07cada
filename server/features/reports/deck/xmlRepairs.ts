// Corrects the output of pptxgenjs 4.0 that is reported to make PowerPoint offer to repair the file.

/** pptxgenjs gives tables and slide numbers IDs that other shapes on the slide also have. */
function renumberShapes(xml: string): string {
  let nextId = 1;
  return xml.replace(/<p:cNvPr id="\d+"/g, () => `<p:cNvPr id="${nextId++}"`);
}

/** pptxgenjs declares a slide master for each slide, but writes only the first. */
function removeMissingMasters(xml: string): string {
  return xml.replace(/<Override PartName="\/ppt\/slideMasters\/slideMaster(?!1\.xml)[^>]+>/g, '');
}

function addBackgroundEffectList(xml: string): string {
  return xml.replace('</a:solidFill></p:bgPr>', '</a:solidFill><a:effectLst/></p:bgPr>');
}

export function repairXml(xml: string): string {
  return addBackgroundEffectList(removeMissingMasters(renumberShapes(xml)));
}
