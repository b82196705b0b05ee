import { template } from '../../server/src/pages/template';
import type { Protocol } from './protocol';

type View = Protocol & { refusal?: string };

export const consentPage = template<View>(`<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Local <%= it.title %></title>
<link rel="icon" href="data:,">
<style>
  * { box-sizing: border-box; margin: 0; font: inherit; }
  body { --brand: <%= it.color %>; display: grid; min-height: 100vh; padding: 16px; place-items: center; background: #f0f2f5; color: #1c1e21; font: 16px/24px Inter, system-ui, sans-serif; }
  main { width: min(100%, 400px); padding: 24px; border-top: 8px solid var(--brand); border-radius: 16px; background: #fff; }
  form { display: grid; gap: 12px; margin-top: 16px; }
  h1 { margin: 4px 0; font-size: 24px; line-height: 32px; font-weight: 700; }
  label { display: grid; gap: 4px; font-weight: 600; }
  small { color: #55595f; font-size: 14px; line-height: 20px; }
  input { width: 100%; height: 48px; padding: 0 12px; border: 1px solid #8a8d91; border-radius: 8px; font-weight: 400; }
  button { height: 48px; border: 0; border-radius: 24px; background: #e4e6eb; color: inherit; font-weight: 600; cursor: pointer; }
  button[value="allow"] { margin-top: 8px; background: var(--brand); color: #fff; }
  button[value="outage"] { background: none; color: #55595f; font-size: 14px; }
</style>
<main>
  <small>A local stand-in for <%= it.title %></small>
  <% if (it.refusal) { %>
  <h1>This request is refused</h1>
  <p><%= it.refusal %></p>
  <% } else { %>
  <h1>Sign in to Tarima?</h1>
  <form method="post">
    <label>Name <input name="name" value="Lucía Ferrer" required></label>
    <small>The same name is the same person each time.</small>
    <% if (it.sharesEmail) { %>
    <label>E-mail <input name="email" type="email" value="lucia.ferrer@example.org"></label>
    <small>Leave it empty to share no address.</small>
    <% } %>
    <button name="decision" value="allow">Allow</button>
    <button name="decision" value="deny" formnovalidate>Deny</button>
    <button name="decision" value="outage" formnovalidate>Act out an outage</button>
  </form>
  <% } %>
</main>
</html>`);
