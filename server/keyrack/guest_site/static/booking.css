/* The booking page. It has no script, so each state follows a form control. */

.centered {
  text-align: center;
}

.price {
  white-space: nowrap;
}

.owner-text {
  max-width: 44rem;
  color: var(--text-secondary);
  line-height: 1.6;
}

.text-link,
.back-link {
  display: inline-flex;
  align-items: center;
  gap: 10px;
  min-height: 44px;
  font-weight: 500;
}

.back-link {
  gap: 6px;
  margin-bottom: -16px;
  font-size: 0.875rem;
  text-decoration: none;
}

.preview-banner {
  display: flex;
  gap: 8px;
  margin-top: 8px;
  padding: 8px 12px;
  border-radius: 12px;
  background: #0005;
  font-size: 0.875rem;
}

.message > :is(.button, .notice) {
  margin-top: 8px;
}

.message > .notice {
  text-align: left;
}

/* `side` comes first on a phone, unless the other column is `leading`. */
.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 12px;
}

.leading {
  order: -1;
}

.wide-only {
  display: none;
}

.pagination {
  display: flex;
  gap: 8px;
}

.pagination > * {
  flex: 1;
}

.facts {
  display: grid;
  gap: 10px;
  font-size: 0.875rem;
  text-wrap: pretty;
}

.facts li,
.address {
  display: flex;
  gap: 10px;
}

:is(.facts, .address) .icon {
  color: var(--brand-text);
}

/* Photos */

.photo {
  display: block;
  width: 100%;
  aspect-ratio: 3 / 2;
  border-radius: 12px;
  background: var(--surface-muted);
  object-fit: cover;
}

.photo.blank {
  display: grid;
  place-items: center;
  background: var(--brand-tint);
  color: var(--brand-text);
}

.photo.blank .icon {
  width: 32px;
  height: 32px;
  stroke-width: 1.4;
}

.gallery {
  position: relative;
  margin-bottom: 12px;
}

.gallery-photos {
  display: flex;
  gap: 8px;
  margin-inline: -16px;
  padding-inline: 16px;
  overflow-x: auto;
  scroll-padding: 16px;
  scroll-snap-type: x mandatory;
  scrollbar-width: none;
}

.gallery-photos a {
  flex: 1 0 94%;
  scroll-snap-align: start;
}

.gallery .photo {
  border-radius: 16px;
}

.gallery-link {
  position: absolute;
  bottom: 10px;
  left: 10px;
  padding: 8px 12px;
  border-radius: 10px;
  background: var(--surface);
  box-shadow: 0 1px 4px #0003;
  color: var(--text);
  font-size: 0.8125rem;
  font-weight: 600;
  text-decoration: none;
}

.gallery-link::after {
  position: absolute;
  inset: -5px;
  content: '';
}

.photo-list {
  display: grid;
  gap: 8px;
}

.photo-list figure {
  scroll-margin-top: 16px;
}

.listings {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(14rem, 100%), 1fr));
  gap: 20px 16px;
}

.listings a {
  display: block;
  color: inherit;
  text-decoration: none;
}

.listings h3 {
  margin-top: 10px;
  font-size: 1rem;
  font-weight: 600;
}

/* Without any photo, the listings are rows. */
.listings:not(:has(img)) {
  row-gap: 12px;
}

.listings:not(:has(img)) a {
  display: grid;
  grid-template-columns: 56px 1fr;
  column-gap: 12px;
}

.listings:not(:has(img)) .photo {
  grid-row: span 2;
  aspect-ratio: 1;
}

.listings:not(:has(img)) h3 {
  margin-top: 0;
  align-self: end;
}

:is(.listings, .gallery-photos) a:hover .photo {
  filter: brightness(0.93);
}

/* Search */

.search-form,
.ages {
  display: grid;
  /* Two columns, or one where a date would not fit. */
  grid-template-columns: repeat(auto-fill, minmax(clamp(40%, 8.75rem, 100%), 1fr));
  gap: 12px 8px;
}

.search-form > :is(.ages, .button, .caption) {
  grid-column: 1 / -1;
}

.search-form input[type='date'] {
  padding-inline: 10px 4px;
}

.search-form input::-webkit-calendar-picker-indicator {
  margin: 0;
}

/* A browser without :has() shows every age. */
.search-form:has(#children [value='0']:checked) .ages,
.search-form:has(#children [value='1']:checked) .ages > :nth-child(n + 2),
.search-form:has(#children [value='2']:checked) .ages > :nth-child(n + 3),
.search-form:has(#children [value='3']:checked) .ages > :nth-child(n + 4),
.search-form:has(#children [value='4']:checked) .ages > :nth-child(n + 5),
.search-form:has(#children [value='5']:checked) .ages > :nth-child(n + 6),
.search-form:has(#children [value='6']:checked) .ages > :nth-child(n + 7),
.search-form:has(#children [value='7']:checked) .ages > :nth-child(n + 8) {
  display: none;
}

.card.search-summary {
  padding: 0;
}

:is(.search-summary, .terms) summary {
  list-style: none;
  cursor: pointer;
}

:is(.search-summary, .terms) summary::-webkit-details-marker {
  display: none;
}

.search-summary summary > span {
  display: flex;
  align-items: center;
  gap: 4px;
  min-height: 48px;
  padding: 6px 10px 6px 14px;
}

.search-summary summary > span + span,
.search-summary .search-form {
  border-top: 1px solid var(--border);
}

.search-summary summary strong {
  flex: 1;
  margin-left: 6px;
}

.search-summary summary .icon {
  color: var(--brand-text);
}

.search-summary .search-form {
  padding: 16px;
}

:is(.search-summary, .terms)[open] summary .icon:last-child {
  rotate: 180deg;
}

/* Offers */

.results-heading {
  padding-inline: 2px;
}

.results-heading h2 {
  font-size: 0.9375rem;
  font-weight: 600;
}

.offer {
  position: relative;
}

.card.offer-card {
  display: grid;
  grid-template-columns: 28% minmax(0, 1fr);
  gap: 12px;
  padding: 10px;
}

.offer-photo {
  min-height: 96px;
}

.offer-photo .photo {
  position: absolute;
  height: 100%;
  aspect-ratio: auto;
}

.offer-text {
  display: flex;
  flex-direction: column;
}

/* The whole card chooses, except for its links. */
.offer-card label::after {
  position: absolute;
  inset: 0;
  content: '';
}

.offer-card a {
  position: relative;
  z-index: 1;
  color: inherit;
}

.offer-card h3 a:not(:hover) {
  text-decoration: none;
}

.offer-price {
  align-items: end;
  gap: 4px 8px;
  margin-top: auto;
  padding-top: 8px;
}

.offer-price p,
.total-bar p,
.other-dates a > span,
.extras label > span {
  display: grid;
}

.offer-price strong {
  font-size: 1.125rem;
  font-weight: 700;
}

.offer-price .caption {
  font-size: 0.75rem;
}

.offer-price .button {
  gap: 0;
  min-width: 5.5rem;
  min-height: 44px;
  margin-left: auto;
  padding-inline: 8px;
  font-size: 0.875rem;
}

.if-chosen,
.total-bar,
:checked ~ .offer-card .if-unchosen {
  display: none;
}

:checked ~ .offer-card {
  border-color: var(--brand);
  box-shadow: 0 0 0 1px var(--brand);
}

:focus-visible ~ .offer-card {
  outline: 2px solid var(--brand-text);
  outline-offset: 3px;
}

:checked ~ .offer-card .button.outlined {
  border-color: transparent;
  background: var(--brand-tint);
}

:checked ~ .offer-card .if-chosen {
  display: flex;
  align-items: center;
  gap: 2px;
}

:checked ~ .total-bar {
  position: fixed;
  inset: auto 0 0;
  z-index: 2;
  display: block;
  padding-block: 10px max(10px, env(safe-area-inset-bottom));
  border-top: 1px solid var(--border);
  background: var(--surface);
}

.total-bar .container {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

.total-bar .button {
  flex: 0 0 min(45%, 22rem);
}

:root:has(.total-bar) {
  padding-bottom: 5rem;
  scroll-padding-bottom: 12rem;
}

:is(.other-dates, .extras) li + li {
  border-top: 1px solid var(--border);
}

.other-dates a,
.extras label {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 64px;
  padding-block: 8px;
  color: inherit;
  text-decoration: none;
  cursor: pointer;
}

:is(.other-dates a, .extras label) > :first-child {
  flex: 1;
}

.extras {
  margin-top: -8px;
}

.extras input[type='checkbox'] {
  width: 24px;
  height: 24px;
}

/* Summary */

.summary-head {
  display: grid;
  grid-template-columns: 76px minmax(0, 1fr);
  align-items: center;
  gap: 12px;
}

.summary-head .photo {
  aspect-ratio: 1;
}

.unit-heading {
  margin-bottom: -6px;
  font-size: 0.9375rem;
  font-weight: 600;
}

.unit-heading .caption {
  font-weight: 400;
}

.price-lines {
  display: grid;
  gap: 6px;
  font-size: 0.875rem;
}

.price-lines div {
  display: flex;
  justify-content: space-between;
  gap: 12px;
}

.price-lines dt {
  color: var(--text-secondary);
}

.price-lines dd {
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

.total {
  padding-top: 12px;
  border-top: 1px solid var(--border);
}

.total > :first-child {
  flex: 1 1 8rem;
}

.terms {
  padding-inline: 12px;
  border-radius: 12px;
  background: var(--surface-muted);
}

.terms summary {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 48px;
  font-weight: 600;
}

.terms p {
  padding-bottom: 12px;
}

@media (min-width: 48rem) {
  .container {
    max-width: 70rem;
  }

  .back-link {
    margin-block: 12px -36px;
  }

  .columns {
    grid-template-columns: minmax(0, 1fr) 22rem;
    gap: 24px;
  }

  .side {
    grid-area: 1 / 2;
  }

  .wide-only {
    display: grid;
  }

  .gallery {
    margin-bottom: 24px;
  }

  .gallery-photos {
    display: grid;
    grid-template: 1fr 1fr / 2fr 1fr 1fr;
    height: min(26rem, 40vw);
    margin: 0;
    padding: 0;
    overflow: hidden;
    border-radius: 16px;
    background: var(--background);
  }

  .count-1 .gallery-photos {
    grid-template-columns: 1fr;
  }

  .count-2 .gallery-photos {
    grid-template-columns: 1fr 1fr;
  }

  .count-3 .gallery-photos {
    grid-template-columns: 2fr 1fr;
  }

  .gallery-photos a {
    min-height: 0;
    outline-offset: -3px;
  }

  .gallery-photos a:first-child,
  :is(.count-2, .count-4) .gallery-photos a:nth-child(2) {
    grid-row: span 2;
  }

  .gallery .photo {
    height: 100%;
    aspect-ratio: auto;
    border-radius: 0;
  }

  .gallery-link {
    inset: auto 16px 16px auto;
  }

  .photo-list {
    grid-template-columns: 1fr 1fr;
  }

  .photo-list figure:nth-child(3n + 1) {
    grid-column: span 2;
  }

  /* The heading would otherwise lie on the edge of the hero. */
  .results-heading {
    padding: 14px 16px;
    border: 1px solid var(--border);
    border-radius: 16px;
    background: var(--surface);
  }

  .card.offer-card {
    grid-template-columns: 36% minmax(0, 1fr);
    gap: 20px;
    padding: 12px 16px 12px 12px;
  }

  .offer-photo {
    min-height: 160px;
  }

  .offer-text {
    gap: 2px;
    padding-block: 4px;
  }

  .offer-description {
    margin-top: 4px;
    font-size: 0.875rem;
  }

  .offer-price strong {
    font-size: 1.375rem;
  }

  .offer-price .button {
    min-width: 8rem;
  }
}

@media (min-width: 48rem) and (min-height: 44rem) {
  .card.side {
    position: sticky;
    top: 16px;
  }
}
