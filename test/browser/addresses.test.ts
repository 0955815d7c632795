import { describe, expect, test } from 'vitest';
import { resolveAddress, resolveHref } from '../../core/browser/addresses';
import { buildFormRequest } from '../../core/browser/forms';
import { findRedirect } from '../../core/browser/redirects';

describe('resolveHref', () => {
  test.each([
    ['', '/shop/tea?page=2'],
    ['coffee', '/shop/coffee'],
    ['../about', '/about'],
    ['?page=3', '/shop/tea?page=3'],
    [' /café au lait?q=ñ ', '/caf%C3%A9%20au%20lait?q=%C3%B1'],
    ['HTTP://LOCALHOST:8000/cart', '/cart'],
  ])('resolves %j to %s', (href, expectedPath) => {
    expect(resolveHref(href, '/shop/tea?page=2')).toEqual({ path: expectedPath, fragment: null });
  });

  test('separates the fragment from the path', () => {
    expect(resolveHref('/faq#delivery', '/')).toEqual({ path: '/faq', fragment: 'delivery' });
  });

  test.each([
    'https://example.com',
    '//example.com',
    'http://localhost@example.com',
    'mailto:ana@example.com',
    'http://',
  ])('returns null for %s', href => {
    expect(resolveHref(href, '/')).toBeNull();
  });
});

describe('resolveAddress', () => {
  test.each([
    ['', '/'],
    ['about.php', '/about.php'],
    [' Localhost/about ', '/about'],
    ['localhost:8000?name=Ana Ruiz', '/?name=Ana%20Ruiz'],
    ['?page=2', '/shop/tea?page=2'],
  ])('resolves %j to %s', (address, expectedPath) => {
    expect(resolveAddress(address, '/shop/tea')?.path).toBe(expectedPath);
  });

  test('returns null for another host without a scheme', () => {
    expect(resolveAddress('example.com/about', '/')).toBeNull();
  });
});

describe('buildFormRequest', () => {
  test('replaces the query string of a GET action', () => {
    const submission = {
      action: '',
      method: 'GET',
      fields: [
        ['q', 'tea & cake'],
        ['tag[]', 'é'],
      ],
    };
    expect(buildFormRequest(submission, '/search?page=2').path).toBe(
      '/search?q=tea+%26+cake&tag%5B%5D=%C3%A9',
    );
  });
});

describe('findRedirect', () => {
  const headers = { 'Content-Type': 'application/json', Authorization: 'Bearer abc' };
  const getRedirectRequest = (method, status) =>
    findRedirect({
      request: { method, path: '/books/new', headers, body: '{}' },
      response: { status, headers: { location: ['7'] }, body: '' },
    })?.request;

  test.each([
    ['POST', 301],
    ['POST', 302],
    ['POST', 303],
    ['DELETE', 303],
  ])('turns %s into GET after %i', (method, status) => {
    expect(getRedirectRequest(method, status)).toEqual({
      method: 'GET',
      path: '/books/7',
      headers: { Authorization: 'Bearer abc' },
    });
  });

  test.each([
    ['PUT', 302],
    ['POST', 307],
    ['POST', 308],
  ])('repeats %s with its body after %i', (method, status) => {
    expect(getRedirectRequest(method, status)).toEqual({
      method,
      path: '/books/7',
      headers,
      body: '{}',
    });
  });

  test('ignores the Location header of a 201', () => {
    expect(getRedirectRequest('POST', 201)).toBeUndefined();
  });
});
