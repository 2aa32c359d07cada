/** Every variable that the server needs, apart from DATABASE_URL and FILE_DIRECTORY. */
export const TEST_ENVIRONMENT = {
  DATABASE_POOL_SIZE: '6',
  SMTP_URL: 'smtp://mail.invalid',
  MAIL_FROM: 'frontage@example.com',
  PUBLIC_URL: 'http://frontage.test',
  ORG_CREATOR_EMAILS: '*',
  LOG_LEVEL: 'warn',
};
