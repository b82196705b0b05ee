import { PROFILE_TYPES, termName, TYPE_NAMES } from '@tarima/contract';
import { waysIn, type Page, type Visit } from './layout';
import { chipsOf } from './parts';
import { template } from './template';
import type { PageTexts } from './texts';

/** Two spotlights on a low stage, with an amplifier, a microphone and drums. */
const STAGE = `
<svg class="stage" viewBox="0 0 480 220" aria-hidden="true">
  <path class="beam" d="M112 8h16l212 172H130z"/>
  <path class="beam" d="M352 8h16l-18 172H140z"/>
  <rect class="solid" x="62" y="104" width="84" height="76" rx="10"/>
  <circle cx="104" cy="151" r="19"/><circle cx="104" cy="151" r="6"/>
  <path d="M62 123h84M76 114h.1M88 114h.1M100 114h.1M122 114h12"/>
  <path d="M146 160c30 0 20 16 44 14s22-14 38-14"/>
  <path d="M228 164V84l16-13M228 164l-16 16M228 164l16 16"/>
  <rect class="solid" x="240" y="57" width="28" height="14" rx="7" transform="rotate(-38 254 64)"/>
  <path d="M412 180V88M388 92l48-9M400 180l12-14 12 14"/>
  <rect class="solid" x="314" y="84" width="30" height="20" rx="5" transform="rotate(-8 329 94)"/>
  <rect class="solid" x="352" y="84" width="30" height="20" rx="5" transform="rotate(8 367 94)"/>
  <circle class="solid" cx="348" cy="144" r="36"/><circle cx="348" cy="144" r="28"/>
  <rect class="solid" x="16" y="180" width="448" height="18" rx="9"/>
  <path d="M56 198v18M179 198v18M301 198v18M424 198v18"/>
</svg>`;

const home = template<{ texts: PageTexts; types: string; waysIn: string }>(`
${STAGE}
<div class="stack">
  <h1 class="display"><%= it.texts.tagline %></h1>
  <p class="lead"><%= it.texts.pitch %></p>
</div>
<%~ it.waysIn %>
<div class="cards">
  <% for (const { heading, text } of it.texts.uses) { %>
    <section class="card stack"><h2><%= heading %></h2><p><%= text %></p></section>
  <% } %>
</div>
<section class="stack">
  <h2><%= it.texts.forWhom %></h2>
  <%~ it.types %>
</section>`);

export function homePage(visit: Visit): Page {
  const { texts, language } = visit;
  const types = PROFILE_TYPES.map((type) => termName(TYPE_NAMES[type], language));
  return {
    title: texts.tagline,
    description: texts.pitch,
    content: home({ texts, types: chipsOf(types), waysIn: waysIn(visit) }),
    indexed: true,
  };
}
