export interface ParsedLocale {
  /** Lower case, such as `de`. */
  language: string;
  /** Two upper-case letters or three digits, such as `CH` or `419`. */
  region: string | undefined;
}

/** Accepts BCP 47 and POSIX spellings: `de-CH`, `zh_Hans_CN`, `en_US.UTF-8`, `sv-u-ca-gregory`. */
export function parseLocaleTag(tag: string): ParsedLocale {
  const match = /^([a-z]{2,3})(?:-[a-z]{4})?(?:-([a-z]{2}|\d{3}))?(?![a-z\d])/i.exec(
    tag.replaceAll('_', '-'),
  );
  return { language: match?.[1]?.toLowerCase() ?? '', region: match?.[2]?.toUpperCase() };
}
