import alerts from "./en/alerts.json";
import auth from "./en/auth.json";
import checklist from "./en/checklist.json";
import common from "./en/common.json";
import corrections from "./en/corrections.json";
import enclosures from "./en/enclosures.json";
import recordExport from "./en/export.json";
import format from "./en/format.json";
import forms from "./en/forms.json";
import home from "./en/home.json";
import media from "./en/media.json";
import notes from "./en/notes.json";
import queue from "./en/queue.json";
import settings from "./en/settings.json";
import system from "./en/system.json";
import water from "./en/water.json";
import welfare from "./en/welfare.json";

export const en = {
  alerts,
  auth,
  checklist,
  common,
  corrections,
  enclosures,
  export: recordExport,
  format,
  forms,
  home,
  media,
  notes,
  queue,
  settings,
  system,
  water,
  welfare,
};
