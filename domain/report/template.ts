import { picturesIn, shownMediaId, type Answer } from '../answers';
import { placeText, spellingFor, type Spelling } from '../answerText';
import { holdsPictures, submissionName, type FieldDef } from '../forms';
import { html, type Content, type Html } from '../html';
import { pictureIdsIn, type Report, type ReportEntry } from './content';
import { reportStyle } from './style';
import { summarize } from './summary';

/** The one template behind every PDF, whether a phone or the server prints it. */
export function reportHtml(report: Report): string {
  const { org, title, range, entries, locale, words } = report;
  const spelling = spellingFor({ locale, timeZone: org.timeZone, ...words });
  return html`<!doctype html>
    <html lang="${locale}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        <style>${reportStyle(org.brandColor)}</style>
      </head>
      <body>
        <header>
          ${org.logoUrl && html`<img src="${org.logoUrl}" alt="" />`}
          <div>
            <div>${org.name}</div>
            <h1>${title}</h1>
            ${range && html`<div>${spelling.day(range.from)} – ${spelling.day(range.to)}</div>`}
          </div>
        </header>
        ${omissions(report, spelling)} ${range && summary(report, spelling)}
        ${entries.map((entry) => section(entry, report, spelling))}
        <footer>${words.generated} ${spelling.instant(report.generatedAt)} (${org.timeZone}) · Waypost</footer>
      </body>
    </html>`.markup;
}

function omissions({ entries, total, pictures, words, asOf }: Report, spelling: Spelling): Content {
  const counts: [string, number][] = [
    [words.rowsLeftOut, total - entries.length],
    [words.picturesLeftOut, pictureIdsIn(entries).filter((id) => !pictures.has(id)).length],
  ];
  const warnings = counts
    .filter(([, count]) => count > 0)
    .map(([text, count]) => `${text} ${spelling.number(count)}`);
  if (asOf) warnings.push(`${words.madeOffline} ${spelling.instant(asOf)}`);
  return warnings.map((warning) => html`<p class="warning">${warning}</p>`);
}

function row(label: string, content: Content): Html {
  return html`<tr><th>${label}</th><td>${content}</td></tr>`;
}

function summary({ entries, total, words }: Report, spelling: Spelling): Html {
  if (total === 0) return html`<p>${words.nothing}</p>`;
  const tiles: [string, number][] = [
    [words.submissions, total],
    [words.people, new Set(entries.map(({ submission }) => submission.userId)).size],
    [words.pictures, pictureIdsIn(entries).length],
  ];
  const lines = summarize(entries, words, spelling).map(({ label, facts }) =>
    row(
      label,
      facts.map(([name, value]) => html`<span class="fact">${name} <b>${value}</b></span>`),
    ),
  );
  return html`<h2>${words.summary}</h2>
    <div class="tiles">${tiles.map(([name, count]) => html`<div><b>${spelling.number(count)}</b> ${name}</div>`)}</div>
    <table>${lines}</table>
    <h2>${words.submissions}</h2>`;
}

function section(entry: ReportEntry, report: Report, spelling: Spelling): Html {
  const { submission, form, authorName } = entry;
  const { values, additions, location, submittedAt, createdAt } = submission;
  const answers = form.fields.map((field) => {
    const answer = values[field.key];
    return answer !== undefined && row(field.label, answerContent(field, answer, report, spelling));
  });
  return html`<section>
    <div class="heading">
      <h3>${submissionName(form, values)}</h3>
      ${tags(entry, report)}
      <div class="muted">${authorName} · ${spelling.instant(submittedAt ?? createdAt)}</div>
    </div>
    <table>
      ${answers}
      ${Object.values(additions).map(({ label, value }) => row(label, spelling.answer(value)))}
      ${location && row(report.words.submittedFrom, placeText(location))}
    </table>
  </section>`;
}

function tags(
  { submission: { day, status, replacedById }, review }: ReportEntry,
  { range, words }: Report,
): Content {
  const cautions = [
    range && day && day < range.from && words.late,
    status !== 'synced' && words.notSynced,
    replacedById && words.replaced,
  ];
  return [
    review && html`<span class="tag ${review}">${words[review]}</span> `,
    cautions.map((text) => text && html`<span class="tag">${text}</span> `),
  ];
}

function answerContent(
  field: FieldDef,
  answer: Answer,
  { pictures, words }: Report,
  spelling: Spelling,
): Content {
  if (!holdsPictures(field)) {
    return html`<span class="text">${spelling.answer(answer, field.type)}</span>`;
  }
  return picturesIn(answer).map((picture) => {
    const address = pictures.get(shownMediaId(picture));
    if (!address) return html`<span class="tag">${words.pictureLeftOut}</span> `;
    return html`<img class="picture ${field.type}" src="${address}" alt="" />`;
  });
}
