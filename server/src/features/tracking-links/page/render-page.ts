import { renderDocument } from './document';
import { html, type Html } from './html';
import type { PageContent } from './page-content';

export function renderTrackingPage(content: PageContent): string {
  return renderDocument(
    `${content.headline} · ${content.reference}`,
    html`${renderSummary(content)}
      <section>
        <h2>Timeline</h2>
        <ol>
          ${content.steps.map(renderStep)}
        </ol>
      </section>
      <section>
        <h2>Details</h2>
        <dl>${content.facts.map(renderFact)}</dl>
      </section>
      <footer data-is-live><small>${content.footnote}</small></footer>`,
  );
}

export function renderEndedPage(): string {
  return renderDocument(
    'This link has ended',
    html`<section class="ended">
      <svg viewBox="0 0 200 96" aria-hidden="true">
        <circle cx="100" cy="48" r="44" />
        <circle cx="100" cy="48" r="20" />
        <path d="M100 37v11l7 5" />
        <circle cx="10" cy="48" r="6" />
        <path d="M26 48h25M150 48h25" stroke-dasharray="0 8" />
        <rect x="184" y="42" width="12" height="12" rx="3" />
      </svg>
      <h1>This link has ended</h1>
      <p class="neutral">
        A tracking link stops two days after delivery, or when the sender ends it. If you are still expecting
        goods, ask the sender for a new link.
      </p>
    </section>`,
  );
}

function renderSummary(content: PageContent): Html {
  const { status, punctuality, position } = content;
  return html`<section class="summary">
    <div class="split">
      <span class="pill ${status.tone}">${status.text}</span><small>${content.reference}</small>
    </div>
    <h1>${content.headline}</h1>
    <p class="neutral">
      ${punctuality && html`<b class="${punctuality.tone}">${punctuality.text}</b> · `}${content.explanation}
    </p>
    ${renderRoute(content)}
    <div class="towns">
      <p><b>${content.pickupTown}</b><small>Pickup</small></p>
      <p><b>${content.dropoffTown}</b><small>Destination</small></p>
    </div>
    ${position && html`<p class="position split"><b>${position.title}</b><small>${position.detail}</small></p>`}
  </section>`;
}

// SVG attributes carry the progress, because the Content Security Policy forbids style attributes.
function renderRoute({ status, progressPercent, truck }: PageContent): Html {
  const truckMarker = html`<svg class="truck ${truck}" x="${progressPercent}%" y="24">
    <circle r="23" fill="currentColor" opacity="0.2" />
    <circle r="17" fill="currentColor" />
    <g fill="#FFF" stroke="currentColor" stroke-width="1.5">
      <path d="M-11-7H3V5h-14zM3-4h5l4 4.5V5H3z" />
      <circle cx="-5.5" cy="5.5" r="3" />
      <circle cx="6.5" cy="5.5" r="3" />
    </g>
  </svg>`;

  return html`<svg class="route ${status.tone}" role="img" aria-label="${progressPercent}% of the way">
    <line class="remaining" x1="100%" x2="${progressPercent}%" y1="24" y2="24" />
    <line x1="0" x2="${progressPercent}%" y1="24" y2="24" />
    <circle class="pickup" cy="24" r="7" />
    <rect class="dropoff" x="100%" y="16" width="16" height="16" rx="4" transform="translate(-8)" />
    ${truck !== 'hidden' && truckMarker}
  </svg>`;
}

function renderStep({ title, time, state }: PageContent['steps'][number]): Html {
  return html`<li class="${state}">
    <div class="split">${time ? html`<b>${title}</b><small>${time}</small>` : title}</div>
  </li>`;
}

function renderFact([label, value]: PageContent['facts'][number]): Html {
  return html`<div class="split">
    <dt>${label}</dt>
    <dd>${value}</dd>
  </div>`;
}
