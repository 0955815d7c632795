import { fromUint8Array } from 'js-base64';
import type { FormSubmission } from '../../core/browser/messages';
import type { Upload } from '../../core/runner/types';
import { validateBodySize } from '../../core/runner/validateJob';

/** Reads attributes, because a field named "action" or "method" shadows the form's property. */
function getFormAttribute(
  form: HTMLFormElement,
  submitter: HTMLElement | null,
  name: string,
): string {
  return (
    submitter?.getAttribute(`form${name}`) ?? Element.prototype.getAttribute.call(form, name) ?? ''
  );
}

/** Browsers submit every line break as CRLF. */
function normalizeLineBreaks(text: string): string {
  return text.replace(/\r\n?|\n/g, '\r\n');
}

/** A temporary field stands for `submitter`, since FormData accepts one only from Chrome 112. */
function collectFormData(form: HTMLFormElement, submitter: HTMLElement | null): FormData {
  const submitterField = document.createElement('input');
  submitterField.type = 'hidden';
  for (const { name, value } of submitter?.attributes ?? []) {
    if (['name', 'value', 'form'].includes(name)) submitterField.setAttribute(name, value);
  }
  submitter?.after(submitterField);
  const formData = new FormData(form);
  submitterField.remove();
  return formData;
}

async function readUpload([field, file]: [string, File]): Promise<Upload> {
  const base64 = fromUint8Array(new Uint8Array(await file.arrayBuffer()));
  return { field, fileName: file.name, contentType: file.type, base64 };
}

/** Rejects with a RunnerError, before reading any file, if the files exceed the body limit. */
export async function readForm(
  form: HTMLFormElement,
  submitter: HTMLElement | null,
): Promise<FormSubmission> {
  const action = getFormAttribute(form, submitter, 'action');
  const isPost = getFormAttribute(form, submitter, 'method').toLowerCase() === 'post';
  const encoding = getFormAttribute(form, submitter, 'enctype').toLowerCase();
  const isMultipart = isPost && encoding === 'multipart/form-data';

  const fields: [string, string][] = [];
  const files: [string, File][] = [];
  for (const [name, value] of collectFormData(form, submitter)) {
    if (typeof value === 'string') fields.push([name, normalizeLineBreaks(value)]);
    else if (isMultipart) files.push([name, value]);
    else fields.push([name, value.name]);
  }
  validateBodySize(files.reduce((byteCount, [, file]) => byteCount + file.size, 0));

  const uploads = isMultipart ? await Promise.all(files.map(readUpload)) : undefined;
  return { action, method: isPost ? 'POST' : 'GET', fields, uploads };
}
