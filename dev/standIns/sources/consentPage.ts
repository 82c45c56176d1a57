import type { StandInAccount } from './standInAccount';

const STYLE = `
  :root { color-scheme: light dark; font: 16px/1.45 system-ui, sans-serif; }
  body { max-width: 380px; margin: 0 auto; padding: 40px 24px; }
  h1 { font-size: 24px; line-height: 1.2; margin: 8px 0 24px; }
  fieldset { border: 1px solid #8886; border-radius: 12px; margin: 0 0 16px; padding: 4px 16px 8px; }
  legend, small { font-weight: 600; opacity: 0.7; }
  label { display: flex; gap: 12px; align-items: center; min-height: 44px; }
  input { accent-color: #1d5fd1; width: 20px; height: 20px; margin: 0; flex: none; }
  button { width: 100%; min-height: 48px; margin-top: 8px; border: 0; border-radius: 12px; font: inherit; font-weight: 700; }
  button[value=allow] { background: #1d5fd1; color: white; }`;

/** The form posts to the page's own URL, so the request's parameters need no hidden fields. */
export function renderConsentPage(displayName: string, accounts: StandInAccount[]): string {
  const accountOptions = accounts
    .filter(({ label }) => label !== null)
    .map(
      ({ id, label }, index) =>
        `<label><input type="radio" name="accountId" value="${id}" ${index === 0 ? 'checked' : ''}>${label}</label>`,
    );
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${displayName}</title>
<style>${STYLE}</style>
<small>Local stand-in</small>
<h1>Let Tornante read your ${displayName} account?</h1>
<form method="post">
  <fieldset><legend>Account</legend>${accountOptions.join('')}</fieldset>
  <fieldset>
    <legend>Tornante may</legend>
    <label><input type="checkbox" name="grantsActivities" checked>View your activities</label>
  </fieldset>
  <button name="decision" value="allow">Allow</button>
  <button name="decision" value="deny">Cancel</button>
</form>`;
}

/** Passes `returnUrl` to the page that embeds the consent page in the browser preview. */
export function renderReturnMessagePage(returnUrl: string): string {
  return `<!doctype html><script>parent.postMessage(${JSON.stringify(returnUrl)}, '*')</script>`;
}
