import { account } from './account';
import { auth } from './auth';
import { circles } from './circles';
import { common } from './common';
import { dates } from './dates';
import { holidays } from './holidays';
import { home } from './home';
import { imports } from './imports';
import { newsletters } from './newsletters';
import { people } from './people';
import { photos } from './photos';
import { questions } from './questions';
import { relations } from './relations';
import { reminders } from './reminders';
import { settings } from './settings';
import { sharing } from './sharing';
import { stories } from './stories';
import { tree } from './tree';
import { ui } from './ui';

export const en = {
  account,
  auth,
  circles,
  common,
  dates,
  holidays,
  home,
  imports,
  newsletters,
  people,
  photos,
  questions,
  relations,
  reminders,
  settings,
  sharing,
  stories,
  tree,
  ui,
};
