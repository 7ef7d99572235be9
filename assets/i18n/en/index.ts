import account from "./account.json";
import capture from "./capture.json";
import common from "./common.json";
import documents from "./documents.json";
import errors from "./errors.json";
import outbox from "./outbox.json";
import productions from "./productions.json";
import propDetail from "./propDetail.json";
import propFields from "./propFields.json";
import props from "./props.json";
import scanner from "./scanner.json";
import search from "./search.json";
import settings from "./settings.json";
import warehouses from "./warehouses.json";

export const en = {
  account,
  capture,
  common,
  documents,
  errors,
  outbox,
  productions,
  propDetail,
  propFields,
  props,
  scanner,
  search,
  settings,
  warehouses,
};
