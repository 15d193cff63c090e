import * as archive from './archive';
import * as changing from './changing';
import * as checking from './checking';
import * as cinemas from './cinemas';
import * as common from './common';
import * as dates from './dates';
import * as details from './details';
import * as empty from './empty';
import * as films from './films';
import * as home from './home';
import * as plan from './plan';
import * as results from './results';
import * as rules from './rules';
import * as settings from './settings';
import * as sharing from './sharing';
import * as snapshot from './snapshot';
import * as storage from './storage';

export const en = {
  ...archive.en,
  ...changing.en,
  ...checking.en,
  ...cinemas.en,
  ...common.en,
  ...dates.en,
  ...details.en,
  ...empty.en,
  ...films.en,
  ...home.en,
  ...plan.en,
  ...results.en,
  ...rules.en,
  ...settings.en,
  ...sharing.en,
  ...snapshot.en,
  ...storage.en,
};

export const ko: typeof en = {
  ...archive.ko,
  ...changing.ko,
  ...checking.ko,
  ...cinemas.ko,
  ...common.ko,
  ...dates.ko,
  ...details.ko,
  ...empty.ko,
  ...films.ko,
  ...home.ko,
  ...plan.ko,
  ...results.ko,
  ...rules.ko,
  ...settings.ko,
  ...sharing.ko,
  ...snapshot.ko,
  ...storage.ko,
};
