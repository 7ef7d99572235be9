export const LOGO_VIEW_BOX = "0 0 100 100";

/** A prop tag with its eyelet and a check mark cut out. Fill it with the even-odd rule. */
export const LOGO_PATH =
  "M44.3 6.4a8 8 0 0 1 11.4 0l22 22A8 8 0 0 1 80 34v52a10 10 0 0 1-10 10H30a10 10 0 0 1-10-10V34a8 8 0 0 1 2.3-5.6z" +
  "M50 20a6 6 0 1 0 0 12a6 6 0 1 0 0-12z" +
  "M38.2 59.8a4.5 4.5 0 0 0-6.4 6.4l10 10a4.5 4.5 0 0 0 6.6-.3l20-24a4.5 4.5 0 0 0-6.9-5.8L44.7 66.3z";
