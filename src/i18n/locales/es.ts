import alerts from "./es/alerts.json";
import auth from "./es/auth.json";
import checklist from "./es/checklist.json";
import common from "./es/common.json";
import corrections from "./es/corrections.json";
import enclosures from "./es/enclosures.json";
import recordExport from "./es/export.json";
import format from "./es/format.json";
import forms from "./es/forms.json";
import home from "./es/home.json";
import media from "./es/media.json";
import notes from "./es/notes.json";
import queue from "./es/queue.json";
import settings from "./es/settings.json";
import system from "./es/system.json";
import water from "./es/water.json";
import welfare from "./es/welfare.json";

export const es = {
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
