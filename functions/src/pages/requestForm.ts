import { randomUUID } from 'node:crypto';

import { CONSENT_VERSION } from '@/domain/consent/consent';
import { countryName, likelyCountry, searchCountries } from '@/domain/countries';
import type { Applicant } from '@/domain/requests/request';
import { consentSections } from '@/i18n/consentSections';
import { faultText } from '@/i18n/failureText';

import { html, type Markup } from './markup';
import type { View } from './visit';

/** More than any field accepts. It bounds the page that a refused post gets back. */
const LONGEST_SHOWN = 300;

export interface FormFailure {
  title: string;
  text: string;
  faults?: Record<string, string>;
}

interface RequestForm {
  /** The path that it posts to. */
  path: string;
  asksSponsor: boolean;
  failure?: FormFailure;
}

function typedIn({ visit }: View, name: string): string {
  const value = visit.posted?.[name];
  return typeof value === 'string' ? value.slice(0, LONGEST_SHOWN) : '';
}

function countryOptions(view: View): Markup[] {
  const region = view.visit.languages[0]?.split('-')[1]?.toUpperCase() ?? null;
  const chosen = typedIn(view, 'country') || likelyCountry(region);
  // The closing tags are optional, and would add 2 kB.
  // prettier-ignore
  return searchCountries('', view.locale).map(
    (code) => html`<option value=${code}${code === chosen && ' selected'}>${countryName(code, view.locale)}`,
  );
}

function consentBox({ settings, t }: View, ticked: boolean): Markup {
  return html`<div class="consent">
    <label>
      <input type="checkbox" name="consent" value="yes" required ${ticked && 'checked'} />
      ${t('consent.statement.register')}
    </label>
    <details>
      <summary>${t('consent.read')}</summary>
      ${consentSections(settings.team, t).map(
        ({ title, body }) =>
          html`<section>
            <h3>${title}</h3>
            <p>${body}</p>
          </section>`,
      )}
    </details>
  </div>`;
}

/** The registration form, filled with whatever the visit posted. */
export function requestForm(view: View, { path, asksSponsor, failure }: RequestForm): Markup {
  const { t, href } = view;
  const faults = failure?.faults;
  // As in the app, the tick outlasts a mistake in a field. It does not outlast a change of the text.
  const ticked = Boolean(faults && !faults.consentVersion && typedIn(view, 'consent'));
  const key = (!faults?.key && typedIn(view, 'key')) || randomUUID();

  const field = (name: keyof Applicant, control: (naming: Markup) => Markup, hint?: string): Markup => {
    const fault = faults?.[name];
    return html`<div class="field">
      <label for="${name}">${t(`requests.form.${name}`)}</label>
      ${control(html`id="${name}" name="${name}" aria-describedby="${name}-note" aria-invalid="${String(Boolean(fault))}"`)}
      <small id="${name}-note">${fault ? faultText(fault, t) : hint}</small>
    </div>`;
  };
  const input = (name: keyof Applicant, attributes: Markup, hint?: string): Markup =>
    field(name, (naming) => html`<input ${naming} ${attributes} value="${typedIn(view, name)}" />`, hint);

  return html`<form id="request" class="card" method="post" action="${href(path)}#request">
    <h2>${t('requests.choice.register.title')}</h2>
    ${failure && html`<p class="refused" role="alert"><b>${failure.title}</b> ${failure.text}</p>`}
    <input type="hidden" name="key" value="${key}" />
    <input type="hidden" name="consentVersion" value="${CONSENT_VERSION}" />
    ${input('applicantName', html`required autocomplete="name" autocapitalize="words"`)}
    ${input('phone', html`required type="tel" autocomplete="tel"`, t('common.phoneHint'))}
    ${input('email', html`inputmode="email" autocomplete="email" autocapitalize="none"`, t('requests.form.emailHint.register'))}
    ${field(
      'country',
      (naming) =>
        html`<select ${naming} autocomplete="country">
          ${countryOptions(view)}
        </select>`,
    )}
    ${input('city', html`required autocomplete="address-level2" autocapitalize="words"`)}
    ${asksSponsor && input('sponsorPartnerId', html`autocomplete="off"`, t('requests.form.sponsorHint'))}
    ${consentBox(view, ticked)}
    <button class="button">${t('common.submit')}</button>
  </form>`;
}
