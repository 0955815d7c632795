export interface LicenseNotice {
  name: string;
  /** An SPDX expression, where the component declares one. */
  license: string;
  sourceUrl: string | null;
  /** The licence text. */
  paragraphs: string[];
}

/** The contents of generated/licenses.json. */
export interface LicenseNotices {
  interpreter: LicenseNotice;
  components: LicenseNotice[];
}
