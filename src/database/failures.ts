/** SQLite on Android, the file system on iOS and the browser each have their own words for it. */
export const isDiskFull = (error: unknown): boolean =>
  /quota|disk is full|SQLITE_FULL|ENOSPC|no space|out of space|enough space|Code=640/i.test(String(error));
