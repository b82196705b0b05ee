import {
  LEGAL_UPDATED_ON,
  legalDocument,
  type LegalDocument,
  type LegalName,
} from '@tarima/contract/legal';
import { supportAddress } from '../settings';
import { waysIn, type Page, type Visit } from './layout';
import { formatDay } from './parts';
import { template } from './template';

const legal = template<LegalDocument & { updatedOn: string; waysIn: string }>(`
<div class="stack">
  <div><p class="muted"><%= it.updatedOn %></p><h1><%= it.title %></h1></div>
  <p class="lead"><%= it.summary %></p>
</div>
<%~ it.waysIn %>
<div class="stack">
<% for (const { id, heading, paragraphs = [], items, links } of it.sections) { %>
  <section class="card stack"<% if (id) { %> id="<%= id %>"<% } %>>
    <h2><%= heading %></h2>
    <% for (const paragraph of paragraphs) { %><p><%= paragraph %></p><% } %>
    <% if (items) { %>
      <ul class="bullets stack"><% for (const item of items) { %><li><%= item %></li><% } %></ul>
    <% } %>
    <% if (links) { %>
      <p class="row">
        <% for (const { label, url } of links) { %><a class="chip" href="<%= url %>"><%= label %></a><% } %>
      </p>
    <% } %>
  </section>
<% } %>
</div>`);

export function legalPage(visit: Visit, name: LegalName): Page {
  const { language, settings } = visit;
  const text = legalDocument(name, language, supportAddress(settings));
  const content = legal({
    ...text,
    updatedOn: formatDay(LEGAL_UPDATED_ON, language),
    waysIn: name === 'deletion' ? waysIn(visit, 'settings') : '',
  });
  return { title: text.title, description: text.summary, content, indexed: true };
}
