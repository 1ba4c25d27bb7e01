import { html, renderReport } from './reportHtml';

test('escapes interpolated text', () => {
  expect(html`<p>${'<img src="x"> & co'}</p>`.markup).toBe(
    '<p>&lt;img src=&quot;x&quot;&gt; &amp; co</p>',
  );
});

test('does not escape nested markup twice', () => {
  const items = ['a&b', 'c'].map((text) => html`<b>${text}</b>`);

  expect(html`<p>${items}</p>`.markup).toBe('<p><b>a&amp;b</b><b>c</b></p>');
});

test('leaves out null and false but keeps zero', () => {
  expect(html`<p>${null}${false}${0}</p>`.markup).toBe('<p>0</p>');
});

test('escapes the heading and footer of a report', () => {
  const text = '<script>';

  const report = renderReport({
    kind: text,
    title: text,
    subtitle: text,
    body: html``,
    footer: text,
  });

  expect(report).not.toContain(text);
});
