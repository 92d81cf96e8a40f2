import * as fc from 'fast-check';

import { createTranslator } from '../src/locales';
import { buildProfile, buildStudent, HUGO, LUCIA } from './support/builders';
import { html } from '../src/printTemplates/html';
import { renderRegistrationLetters } from '../src/printTemplates/registrationLetters';

const { t } = createTranslator('en');
const { school } = buildProfile('admin');

it('renders one page for each student', () => {
  expect(renderRegistrationLetters(t, school, [HUGO, LUCIA]).match(/<section>/g)).toHaveLength(2);
});

it('renders markup in a name as text', () => {
  const source = renderRegistrationLetters(t, school, [buildStudent('<b>Ana</b> & "Leo"')]);

  expect(source).toContain('&lt;b&gt;Ana&lt;/b&gt; &amp; &quot;Leo&quot;');
});

it('leaves no markup character in any interpolated string', () => {
  fc.assert(
    fc.property(fc.string(), (text) => {
      expect(html`${text}`.source).not.toMatch(/[<>"']/);
    }),
  );
});

it('puts a blank page between letters for double-sided printing', () => {
  const source = renderRegistrationLetters(t, school, [HUGO, LUCIA], { isDuplex: true });

  expect(source).toMatch(/Hugo.*<section>&nbsp;<\/section>.*Lucía/s);
});
