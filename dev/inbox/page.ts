import { template } from '../../server/src/pages/template';
import type { InboxMessage } from './message';

type View = { messages: readonly InboxMessage[]; open?: InboxMessage };

export const inboxPage = template<View>(`<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Tarima inbox</title>
<link rel="icon" href="data:,">
<style>
  * { box-sizing: border-box; margin: 0; }
  body { display: grid; grid-template: 100vh / 380px 1fr; background: #121212; color: #e6e1e5; font: 15px/22px Inter, system-ui, sans-serif; }
  nav { padding: 24px 12px; overflow-y: auto; }
  nav header { padding: 0 16px 16px; }
  h1 { font-size: 32px; line-height: 40px; font-weight: 600; }
  h2 { font-size: 22px; line-height: 28px; font-weight: 600; }
  small { color: #c9c5ca; font-size: 13px; overflow-wrap: anywhere; }
  a { display: grid; grid-template-columns: 1fr auto; gap: 2px 12px; padding: 12px 16px; border-radius: 16px; color: inherit; text-decoration: none; }
  a:hover { background: #242424; }
  a[aria-current="true"] { background: #5b4300; color: #ffe08f; }
  code { color: #fbc02d; font-weight: 700; text-align: right; }
  main { display: flex; flex-direction: column; gap: 4px; padding: 32px 24px 24px 12px; }
  iframe { flex: 1; margin-top: 12px; border: 0; border-radius: 24px; background: #fff; }
  .empty { margin: auto; text-align: center; }
  @media (max-width: 720px) { body { grid-template: 35vh 65vh / 1fr; } main { padding: 12px; } }
</style>
<nav>
  <header><small>Mail stays on this computer</small><h1>Inbox</h1></header>
  <% for (const message of it.messages) { %>
  <a href="?id=<%= message.id %>" aria-current="<%= message === it.open %>">
    <strong><%= message.subject %></strong>
    <small><%= new Date(message.received_at).toLocaleTimeString('en-GB') %></small>
    <small><%= message.to %></small>
    <code><%= message.code ?? '' %></code>
  </a>
  <% } %>
</nav>
<main>
  <% if (it.open) { %>
  <h2><%= it.open.subject %></h2>
  <small>From <%= it.open.from %> to <%= it.open.to %></small>
  <iframe title="The message" sandbox="allow-popups allow-popups-to-escape-sandbox" srcdoc="<%= it.open.html %><base target=_blank>"></iframe>
  <% } else { %>
  <div class="empty"><h2>No mail yet</h2><small>Sign up or reset a password, and the code shows here.</small></div>
  <% } %>
</main>
<script>
  setInterval(async () => {
    const [newest] = await (await fetch('/messages')).json();
    if (newest && newest.id !== '<%= it.messages[0]?.id %>') location.assign('/');
  }, 2000);
</script>
</html>`);
