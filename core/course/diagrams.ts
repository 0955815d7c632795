import * as v from 'valibot';

const text = v.pipe(v.union([v.string(), v.number()]), v.transform(String));
const caption = v.string();

export const diagramSchema = v.variant('type', [
  v.strictObject({
    type: v.literal('anatomy'),
    caption,
    parts: v.array(v.strictObject({ code: text, label: v.optional(text) })),
  }),
  v.strictObject({
    type: v.literal('flow'),
    caption,
    steps: v.array(
      v.strictObject({ label: text, code: v.optional(text), branch: v.optional(text) }),
    ),
  }),
  v.strictObject({
    type: v.literal('map'),
    caption,
    title: v.optional(text),
    entries: v.array(
      v.strictObject({ key: text, value: text, highlight: v.optional(v.boolean()) }),
    ),
  }),
  v.strictObject({
    type: v.literal('trace'),
    caption,
    rounds: v.array(v.strictObject({ state: v.array(text), result: text })),
  }),
  v.strictObject({
    type: v.literal('sequence'),
    caption,
    left: text,
    right: text,
    messages: v.array(
      v.strictObject({ from: v.picklist(['left', 'right']), code: text, note: v.optional(text) }),
    ),
  }),
  v.strictObject({
    type: v.literal('tree'),
    caption,
    nodes: v.array(v.strictObject({ depth: v.number(), label: text, note: v.optional(text) })),
  }),
]);

export type Diagram = v.InferOutput<typeof diagramSchema>;
export type DiagramOfType<Type extends Diagram['type']> = Extract<Diagram, { type: Type }>;
