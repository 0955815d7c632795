import * as v from 'valibot';

export const IN_APP_LINKS = [
  'trunkline://premium',
  'trunkline://editor',
  'trunkline://journey',
  'trunkline://search',
] as const;
export type InAppLink = (typeof IN_APP_LINKS)[number];

// v.url() relies on the URL class, which React Native implements only in part.
const HTTPS_LINK_PATTERN = /^https:\/\/[a-zA-Z0-9.-]+(:\d+)?([/?#]\S*)?$/;
const LINK_MESSAGE = `Expected an https URL or one of ${IN_APP_LINKS.join(', ')}.`;

function createTextSchema(maxLength: number) {
  return v.pipe(v.string(), v.trim(), v.nonEmpty(), v.maxLength(maxLength));
}

export const creativeSchema = v.object({
  id: createTextSchema(60),
  placement: v.picklist(['banner', 'interstitial']),
  title: createTextSchema(60),
  text: createTextSchema(200),
  actionLabel: createTextSchema(24),
  link: v.union(
    [v.picklist(IN_APP_LINKS), v.pipe(v.string(), v.regex(HTTPS_LINK_PATTERN, LINK_MESSAGE))],
    LINK_MESSAGE,
  ),
});
export type Creative = v.InferOutput<typeof creativeSchema>;

export const adsReplySchema = v.object({
  creatives: v.pipe(v.array(creativeSchema), v.maxLength(100)),
});
export type AdsReply = v.InferOutput<typeof adsReplySchema>;
