import { account } from './account';
import { analytics } from './analytics';
import { apiErrors } from './apiErrors';
import { common } from './common';
import { exportText } from './export';
import { garage } from './garage';
import { guide } from './guide';
import { health } from './health';
import { history } from './history';
import { importText } from './import';
import { legal } from './legal';
import { odometer } from './odometer';
import { paywall } from './paywall';
import { period } from './period';
import { photos } from './photos';
import { record } from './record';
import { reminders } from './reminders';
import { report } from './report';
import { settings } from './settings';
import { signIn } from './signIn';
import { statistics } from './statistics';
import { sync } from './sync';
import { validation } from './validation';
import { vehicle } from './vehicle';
import { widget } from './widget';

export const en = {
  account,
  analytics,
  apiErrors,
  common,
  export: exportText,
  garage,
  guide,
  health,
  history,
  import: importText,
  legal,
  odometer,
  paywall,
  period,
  photos,
  record,
  reminders,
  report,
  settings,
  signIn,
  statistics,
  sync,
  validation,
  vehicle,
  widget,
};
