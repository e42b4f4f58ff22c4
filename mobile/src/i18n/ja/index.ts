import { account } from './account';
import { applications } from './applications';
import { auth } from './auth';
import { catalog } from './catalog';
import { chat } from './chat';
import { common } from './common';
import { companies } from './companies';
import { entrySheets } from './entrySheets';
import { errors } from './errors';
import { events } from './events';
import { guidance } from './guidance';
import { interests } from './interests';
import { media } from './media';
import { meetings } from './meetings';
import { myPage } from './myPage';
import { navigation } from './navigation';
import { notifications } from './notifications';
import { postings } from './postings';
import { qr } from './qr';
import { resume } from './resume';
import { resumePdf } from './resumePdf';
import { search } from './search';
import { staff } from './staff';
import { students } from './students';
import { validation } from './validation';

export const ja = {
  account,
  applications,
  auth,
  catalog,
  chat,
  common,
  companies,
  entrySheets,
  errors,
  events,
  guidance,
  interests,
  media,
  meetings,
  myPage,
  navigation,
  notifications,
  postings,
  qr,
  resume,
  resumePdf,
  search,
  staff,
  students,
  validation,
};
