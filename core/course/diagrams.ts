import * as v from 'valibot';

const textSchema = v.pipe(v.union([v.string(), v.number()]), v.transform(String));

export const diagramSchema = v.variant('type', [
  v.strictObject({
    type: v.literal('anatomy'),
    caption: v.string(),
    parts: v.array(v.strictObject({ code: textSchema, label: v.optional(textSchema) })),
  }),
  v.strictObject({
    type: v.literal('flow'),
    caption: v.string(),
    steps: v.array(
      v.strictObject({
        label: textSchema,
        code: v.optional(textSchema),
        branch: v.optional(textSchema),
      }),
    ),
  }),
  v.strictObject({
    type: v.literal('map'),
    caption: v.string(),
    title: v.optional(textSchema),
    entries: v.array(
      v.strictObject({ key: textSchema, value: textSchema, highlight: v.optional(v.boolean()) }),
    ),
  }),
  v.strictObject({
    type: v.literal('trace'),
    caption: v.string(),
    rounds: v.array(v.strictObject({ state: v.array(textSchema), result: textSchema })),
  }),
  v.strictObject({
    type: v.literal('sequence'),
    caption: v.string(),
    left: textSchema,
    right: textSchema,
    messages: v.array(
      v.strictObject({
        from: v.picklist(['left', 'right']),
        code: textSchema,
        note: v.optional(textSchema),
      }),
    ),
  }),
  v.strictObject({
    type: v.literal('tree'),
    caption: v.string(),
    nodes: v.array(
      v.strictObject({ depth: v.number(), label: textSchema, note: v.optional(textSchema) }),
    ),
  }),
]);

export type Diagram = v.InferOutput<typeof diagramSchema>;
export type DiagramOfType<Type extends Diagram['type']> = Extract<Diagram, { type: Type }>;
