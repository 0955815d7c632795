import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { expect, test } from '@playwright/test';
import { MAX_REQUEST_BODY_BYTES } from '../../core/runner/limits';

// These tests load webview/browser from a file URL, as the phone does, and act as the app.
const PAGE_URL = pathToFileURL(path.join(__dirname, '../../generated/webview/browser/index.html'));

test.beforeEach(async ({ page }) => {
  await page.goto(PAGE_URL.href);
  await page.evaluate(() => {
    window.pageEvents = [];
    window.ReactNativeWebView = { postMessage: text => window.pageEvents.push(JSON.parse(text)) };
  });
});

async function sendRequest(page, request) {
  const data = JSON.stringify(request);
  await page.evaluate(data => window.dispatchEvent(new MessageEvent('message', { data })), data);
}

async function showPage(page, html, stylesheets = {}) {
  const content = { html, path: '/shop/', stylesheets };
  await sendRequest(page, { type: 'showPage', content, fontScale: 1, isInteractive: true });
  return page.frameLocator('iframe');
}

async function waitForEvent(page, type) {
  const handle = await page.waitForFunction(
    type => window.pageEvents.findLast(event => event.type === type),
    type,
  );
  return handle.jsonValue();
}

test('a form sends checked boxes, repeated names and the pressed button', async ({ page }) => {
  const frame = await showPage(
    page,
    `<form action="/save">
      <input name="action" value="&lt;/script&gt; --&gt;"><input name="name" value=" Ana ">
      <input type="checkbox" name="tag[]" value="a" checked><input type="checkbox" name="tag[]" value="b">
      <select name="tag[]" multiple><option selected>c<option selected>d</select>
      <button name="method" value="save">Save</button>
      <button name="method" value="delete" formaction="delete?id=1" formmethod="POST">Delete</button>
      <textarea name="title">one\ntwo</textarea><input name="locked" disabled>
    </form>`,
  );
  await frame.getByRole('button', { name: 'Delete' }).click();
  expect((await waitForEvent(page, 'formSubmitted')).submission).toEqual({
    action: 'delete?id=1',
    method: 'POST',
    fields: [
      ['action', '</script> -->'],
      ['name', ' Ana '],
      ['tag[]', 'a'],
      ['tag[]', 'c'],
      ['tag[]', 'd'],
      ['method', 'delete'],
      ['title', 'one\r\ntwo'],
    ],
  });
});

test('a file over the body limit is refused with a message', async ({ page }) => {
  const frame = await showPage(
    page,
    '<form method="post" enctype="multipart/form-data"><input type="file" name="photo"><button>Upload</button></form>',
  );
  const buffer = Buffer.alloc(MAX_REQUEST_BODY_BYTES + 1);
  await frame.locator('input').setInputFiles({ name: 'big.png', mimeType: 'image/png', buffer });
  await frame.getByRole('button', { name: 'Upload' }).click();
  expect((await waitForEvent(page, 'formRefused')).message).toContain('up to 4 MB');
});

test('a link reports its href as written', async ({ page }) => {
  const frame = await showPage(
    page,
    '<a href="../about?a=1&amp;b=2" target="_top"><b>About</b></a>',
  );
  await frame.getByText('About').click();
  expect((await waitForEvent(page, 'linkClicked')).href).toBe('../about?a=1&b=2');
});

test('a fragment scrolls to its element', async ({ page }) => {
  const frame = await showPage(page, '<div style="height: 3000px"></div><h2 id="café">Café</h2>');
  await sendRequest(page, { type: 'scrollToFragment', fragment: 'caf%C3%A9' });
  await expect(frame.getByRole('heading')).toBeInViewport();
});

test('unstyled controls are at least 44 pixels high', async ({ page }) => {
  const frame = await showPage(page, '<input><select></select><button>Add</button>');
  const heights = await frame
    .locator('body > *')
    .evaluateAll(controls => controls.map(control => control.offsetHeight));
  expect(heights).toEqual([44, 44, 44]);
});

test('the page’s styles and workspace stylesheets override the defaults', async ({ page }) => {
  const frame = await showPage(
    page,
    '<link rel="stylesheet" href="../site.css?v=2"><style>* { margin: 1px }</style><h1>Shop</h1>',
    { '/site.css': 'h1 { font-size: 50px }' },
  );
  await expect(frame.getByRole('heading')).toHaveCSS('font-size', '50px');
  await expect(frame.getByRole('heading')).toHaveCSS('margin', '1px');
});

for (const [description, html] of [
  ['a script element', '<script>top.hasRun = true</script><button>Tap</button>'],
  ['an event handler', '<button onclick="top.hasRun = true">Tap</button>'],
  ['a javascript: link', '<a href="javascript:top.hasRun = true">Tap</a>'],
  ['an SVG script', '<svg><script>top.hasRun = true</script></svg><button>Tap</button>'],
]) {
  test(`${description} is reported and does not run`, async ({ page }) => {
    const frame = await showPage(page, html);
    await frame.getByText('Tap').click();
    expect((await waitForEvent(page, 'pageShown')).hasScripts).toBe(true);
    expect(await page.evaluate(() => window.hasRun)).toBeUndefined();
  });
}

test('the frame’s policy blocks a script without the sanitizer', async ({ page }) => {
  const frame = await showPage(page, '<p>Hello</p>');
  await frame.locator('body').evaluate(body => {
    body.innerHTML = '<button onclick="top.hasRun = true">Tap</button>';
    body.append(Object.assign(document.createElement('script'), { text: 'top.hasRun = true' }));
  });
  await frame.getByText('Tap').click();
  expect(await page.evaluate(() => window.hasRun)).toBeUndefined();
});

test('the page opens no connection to a loopback server', async ({ page }) => {
  let connectionCount = 0;
  const server = createServer(socket => {
    connectionCount++;
    socket.destroy();
  })
    .listen(0, '127.0.0.1')
    .unref();
  await once(server, 'listening');
  const url = `http://127.0.0.1:${server.address().port}/`;

  const frame = await showPage(
    page,
    `<meta http-equiv="refresh" content="0; url=${url}"><base href="${url}">
    ${['preconnect', 'dns-prefetch', 'prefetch', 'preload', 'stylesheet', 'icon'].map(rel => `<link rel="${rel}" as="image" href="${url}">`).join('')}
    <style>
      @import '${url}';
      @font-face { font-family: Remote; src: url(${url}) }
      body { font-family: Remote; background: url(${url}) }
    </style>
    <script src="${url}"></script><img src="${url}" srcset="${url} 2x">
    <iframe src="${url}"></iframe><object data="${url}"></object><embed src="${url}">
    <video src="${url}" poster="${url}" autoplay></video><svg><image href="${url}" /></svg>
    <a href="${url}" ping="${url}" target="_blank">Link</a>
    <form action="${url}" method="post"><button>Send</button></form>`,
  );
  await frame.getByRole('link').click();
  await frame.getByRole('button', { name: 'Send' }).click();
  await waitForEvent(page, 'formSubmitted');
  await page.waitForTimeout(500);
  expect(connectionCount).toBe(0);

  // The control: the same browser does reach the server from an ordinary page.
  await page.goto('about:blank');
  await expect(page.goto(url)).rejects.toThrow();
  expect(connectionCount).toBeGreaterThan(0);
  server.close();
});
