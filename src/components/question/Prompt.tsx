import { Markdown } from '../markdown/Markdown';

/** Splits a prompt into its first paragraph, which is set as a heading, and the rest. */
export function splitPrompt(prompt: string): { heading: string; details: string } {
  const [heading = '', ...paragraphs] = prompt.trim().split('\n\n');
  return { heading, details: paragraphs.join('\n\n') };
}

export function Prompt({ prompt }: { prompt: string }) {
  const { heading, details } = splitPrompt(prompt);
  return (
    <>
      <Markdown text={heading} variant="title" color="strong" />
      {details !== '' && <Markdown text={details} />}
    </>
  );
}
