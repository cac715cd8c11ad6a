import { html, type Html } from '@waypost/domain/html';
import type { Org } from '@waypost/domain/people';
import { page } from './pageLayout';
import { SHORTEST_PASSWORD } from './passwords';

// Each form posts back to its own address, so the query travels with it.

interface FormState {
  email?: string;
  error?: string;
}

function alert(error: string | undefined): Html | false {
  return error !== undefined && html`<p role="alert">${error}</p>`;
}

function emailField(email: string | undefined): Html {
  return html`<label for="email">Email</label>
    <input id="email" name="email" type="email" autocomplete="username" value="${email}" required />`;
}

export function signInPage(org: Org, { email, error }: FormState = {}): string {
  return page(
    org,
    'Sign in',
    html`${alert(error)}
      <form method="post">
        ${emailField(email)}
        <label for="password">Password</label>
        <input id="password" name="password" type="password" autocomplete="current-password" required />
        <button>Sign in</button>
      </form>
      <a href="forgot-password?org=${org.id}">Forgot your password?</a>`,
  );
}

export function forgotPage(org: Org, { email, error }: FormState = {}): string {
  return page(
    org,
    'Reset your password',
    html`${alert(error)}
      <p>We will mail you a link to choose a new one.</p>
      <form method="post">${emailField(email)}<button>Send the link</button></form>`,
  );
}

export function setPasswordPage(org: Org, { email, error }: FormState): string {
  return page(
    org,
    'Choose a password',
    html`${alert(error)}
      <p>For ${email}</p>
      <form method="post">
        <label for="password">New password</label>
        <input id="password" name="password" type="password" autocomplete="new-password" minlength="${SHORTEST_PASSWORD}" required />
        <small>At least ${SHORTEST_PASSWORD} characters. A few words work well.</small>
        <button>Save password</button>
      </form>`,
  );
}

export function messagePage(org: Org | undefined, title: string, message: string): string {
  return page(org, title, html`<p>${message}</p>`);
}
