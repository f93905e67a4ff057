/* The guest's own page, and its forms. */

.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
  max-width: 36rem;
  margin-inline: auto;
}

.columns > .stack:not(:has(*)) {
  display: none;
}

.divided > * + * {
  padding-top: 12px;
  border-top: 1px solid var(--border);
}

.reservation {
  display: grid;
  gap: 10px;
}

.facts {
  font-size: 0.875rem;
}

.facts span {
  white-space: nowrap;
}

.dates {
  display: grid;
  grid-template-columns: 1fr 1fr;
  padding-block: 10px;
  border-radius: 12px;
  background: var(--background);
}

.dates > div {
  padding-inline: 12px;
}

.dates > div + div {
  border-left: 1px solid var(--border);
}

.dates :is(dt, dd + dd) {
  color: var(--text-secondary);
  font-size: 0.8125rem;
}

/* Online check-in */

.progress {
  display: flex;
  gap: 4px;
}

.progress span {
  flex: 1;
  height: 6px;
  border-radius: 3px;
  background: var(--border);
}

.progress .done {
  background: var(--brand);
}

.people {
  margin-block: -6px;
}

.people li {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 44px;
}

.people .name {
  flex: 1;
}

.people a {
  display: flex;
  align-items: center;
  min-height: 44px;
  padding-left: 12px;
  font-size: 0.875rem;
  font-weight: 600;
  text-decoration: none;
}

.people .missing {
  color: var(--amber-text);
  font-size: 0.8125rem;
  font-weight: 600;
}

.mark {
  display: grid;
  flex: none;
  place-items: center;
  width: 22px;
  height: 22px;
  border: 2px solid var(--border-strong);
  border-radius: 50%;
}

.mark.done {
  border-color: var(--brand);
  background: var(--brand);
  color: #fff;
}

.mark .icon {
  width: 14px;
  height: 14px;
  stroke-width: 3.2;
}

/* Payment */

.transfer {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 8px;
  padding-top: 12px;
  border-top: 1px solid var(--border);
}

/* The code's own quiet zone is its margin. */
.transfer img {
  margin: -8px 0 -8px -8px;
}

.transfer > div {
  flex: 1 1 10rem;
}

.transfer h3,
.transfer dd {
  font-size: 0.8125rem;
  font-weight: 600;
}

.transfer dt {
  margin-top: 6px;
  color: var(--text-muted);
  font-size: 0.75rem;
}

/* One tap selects the whole value, for copying without a script. */
.transfer dd {
  -webkit-user-select: all;
  user-select: all;
}

/* Links */

.card.tiles {
  display: flex;
  flex-wrap: wrap;
  padding: 4px;
}

.tiles a {
  display: grid;
  flex: 1 1 0;
  align-content: start;
  justify-items: center;
  gap: 6px;
  padding: 12px 2px;
  border-radius: 12px;
  font-size: 0.75rem;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  overflow-wrap: normal;
}

.tiles a:is(:hover, :active) {
  background: var(--brand-tint);
}

.tiles .icon {
  width: 24px;
  height: 24px;
}

.contacts {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  column-gap: 16px;
}

.contacts a {
  padding-block: 12px;
}

/* Forms */

.back-link {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  min-height: 44px;
  font-size: 0.875rem;
  font-weight: 500;
  text-decoration: none;
}

.hero .back-link + h1 {
  margin-top: 0;
}

.date-parts {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.date-parts > * {
  flex: 1 1 4.25rem;
}

.date-parts > :nth-child(2) {
  flex: 2 1 7.5rem;
}

.documents .choice {
  flex-basis: max(40%, 8.25rem);
}

.documents:has([value='none']:checked) .document-number {
  display: none;
}

.removal summary {
  padding: 12px;
  color: var(--red-text);
  font-weight: 600;
  list-style: none;
  text-align: center;
  cursor: pointer;
}

.removal summary::-webkit-details-marker {
  display: none;
}

.button.danger {
  background: var(--red-text);
}

.privacy {
  display: flex;
  gap: 8px;
  padding: 4px;
}

.privacy h2 {
  font-size: inherit;
  font-weight: 600;
  line-height: 1.25rem;
}

@media (min-width: 56rem) {
  .columns {
    grid-template-columns: minmax(0, 6fr) minmax(0, 5fr);
    grid-template-rows: auto 1fr;
    align-items: start;
    gap: 16px;
    max-width: none;
  }

  .columns > :nth-child(2) {
    grid-area: 1 / 2 / span 2;
  }

  /* A phone has to read a UPN code's 85 modules from this screen. */
  .transfer img {
    width: 255px;
    height: 255px;
  }

  .transfer > div {
    flex-basis: 100%;
  }

  .transfer h3 {
    margin-bottom: 8px;
    text-align: center;
  }

  .transfer dl {
    display: grid;
    grid-template-columns: auto 1fr;
    align-items: baseline;
    gap: 2px 16px;
  }

  .transfer dd {
    font-size: 0.875rem;
    text-align: right;
  }

  .directions {
    grid-column: 1;
  }

  .directions .button {
    justify-self: start;
  }
}
