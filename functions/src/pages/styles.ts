import { colors, tones } from '@/styles/theme/colors';

import { html } from './markup';

/** The app's look, for a page. */
export const styles = html`<style>
  * {
    box-sizing: border-box;
    margin: 0;
  }
  body {
    position: relative;
    max-width: 480px;
    margin: auto;
    background: ${colors.page};
    color: ${colors.text};
    font:
      1rem/1.4 -apple-system,
      'Segoe UI',
      Roboto,
      system-ui,
      sans-serif;
    overflow-wrap: anywhere;
  }
  header {
    padding: 16px 20px 48px;
    border-radius: 0 0 20px 20px;
    background: linear-gradient(135deg, ${colors.brandLight}, ${colors.brandDeep});
    color: ${colors.onBrand};
  }
  .brand {
    display: flex;
    align-items: center;
    gap: 10px;
    margin-bottom: 20px;
    font-size: 1.25rem;
    font-weight: 700;
  }
  h1 {
    margin-bottom: 8px;
    font-size: 1.625rem;
    line-height: 1.2;
  }
  h2 {
    font-size: 1.125rem;
  }
  h3 {
    font-size: 1em;
  }
  section h2,
  h3,
  a,
  summary {
    color: ${colors.brandText};
  }
  main {
    display: grid;
    gap: 12px;
    margin-top: -28px;
    padding: 0 16px;
  }
  .card {
    display: grid;
    gap: 14px;
    padding: 16px;
    border-radius: 12px;
    background: ${colors.card};
    box-shadow: 0 2px 4px ${colors.shadow};
  }
  .field,
  section {
    display: grid;
    gap: 4px;
  }
  .field label {
    color: ${colors.textSecondary};
    font-size: 0.875rem;
    font-weight: 600;
  }
  .field input,
  select {
    width: 100%;
    min-width: 0;
    height: 56px;
    padding: 0 16px;
    border: 1px solid ${colors.border};
    border-radius: 8px;
    background: ${colors.input};
    color: inherit;
    font: inherit;
  }
  :focus-visible {
    outline: 2px solid ${colors.brandText};
    outline-offset: 1px;
  }
  small {
    color: ${colors.textSecondary};
    font-size: 0.75rem;
  }
  .field [aria-invalid='true'] {
    border: 2px solid ${colors.alert};
  }
  [aria-invalid='true'] + small,
  .refused b {
    color: ${colors.danger};
  }
  .refused,
  .consent {
    display: grid;
    padding: 16px;
    border-radius: 12px;
    font-size: 0.875rem;
  }
  .refused {
    background: ${tones.bad.fill};
  }
  .consent {
    padding-bottom: 4px;
    background: ${colors.brandWash};
  }
  .consent label {
    display: flex;
    gap: 12px;
  }
  .consent input {
    flex: none;
    width: 24px;
    height: 24px;
    accent-color: ${colors.brandText};
  }
  summary {
    padding: 12px 0 12px 36px;
    font-weight: 600;
    cursor: pointer;
  }
  details section {
    margin-bottom: 12px;
  }
  .button,
  .language {
    display: grid;
    place-items: center;
    border: 0;
    border-radius: 28px;
    color: ${colors.onBrand};
    font: inherit;
    font-weight: 700;
    text-align: center;
    text-decoration: none;
    cursor: pointer;
  }
  .button {
    min-height: 56px;
    padding: 8px 24px;
    background: ${colors.brand};
  }
  .button:active,
  .language:active {
    opacity: 0.65;
  }
  .secondary {
    border: 1px solid ${colors.outline};
    background: none;
    color: inherit;
  }
  form:has([name='consent']:not(:checked)) .button {
    background: ${colors.disabled};
    color: ${colors.onDisabled};
  }
  .language {
    position: absolute;
    top: 14px;
    right: 16px;
    min-height: 44px;
    padding: 0 16px;
    background: ${colors.brandWell};
    font-size: 0.875rem;
  }
  .centered,
  footer {
    text-align: center;
  }
  .code {
    display: block;
    font-size: 1.5rem;
    letter-spacing: 2px;
    user-select: all;
  }
  .pill {
    display: inline-block;
    margin-top: 12px;
    padding: 4px 12px;
    border-radius: 16px;
    background: ${colors.brandWell};
    font-size: 0.875rem;
  }
  .sign {
    width: 104px;
    margin: 8px auto 0;
    padding: 26px;
    border-radius: 50%;
    fill: none;
    stroke-width: 1.6;
    stroke-linecap: round;
    stroke-linejoin: round;
  }
  ol {
    display: grid;
    gap: 12px;
    padding: 0;
  }
  ul {
    padding-left: 20px;
  }
  ol li {
    display: flex;
    align-items: center;
    gap: 12px;
    counter-increment: step;
  }
  ol li::before {
    content: counter(step);
    flex: none;
    width: 28px;
    border-radius: 50%;
    background: ${colors.brandWell};
    color: ${colors.brandText};
    font-size: 14px;
    font-weight: 600;
    line-height: 28px;
    text-align: center;
  }
  footer {
    padding: 12px 16px 24px;
  }
  footer a {
    display: inline-block;
    padding: 12px 8px;
    font-size: 0.875rem;
  }
</style>`;
