import { getAge } from '../../../domain/petAge';
import { joinDetails } from '../../common';
import { describeKilograms, describeSex } from '../../illness';
import { type Html, html } from './html';
import { renderDetail } from './parts';
import type { Report } from './report';

function describeScope({ scope, selectedCase, formatter }: Report): string {
  const { t } = formatter.options;
  if (selectedCase) return t('vetReport.document.oneCase', { title: selectedCase.title });
  if (scope.kind !== 'range') return t('vetReport.document.allRecords');
  const { from, to } = scope.range;
  return t('illness.period', {
    from: formatter.formatDate(from, 'medium'),
    to: formatter.formatDate(to, 'medium'),
  });
}

export function renderHeader(report: Report): Html {
  const { pet, photos, formatter } = report;
  const { t, today } = formatter.options;
  const species = pet.species !== 'other' && t(`vetReport.document.species.${pet.species}`);
  return html`<header>
    ${photos.avatarDataUri !== null && html`<img src="${photos.avatarDataUri}" alt="" />`}
    <div class="patient">
      <h1>${pet.name}</h1>
      ${renderDetail(joinDetails(species, pet.breed))}
    </div>
    <div class="summary">
      <strong>${t('vetReport.title')}</strong>
      <div>${describeScope(report)}</div>
      ${renderDetail(t('vetReport.document.prepared', { date: formatter.formatDate(today) }))}
    </div>
  </header>`;
}

export function renderIdentity({ pet, latestWeight, formatter }: Report): Html {
  const { t, today } = formatter.options;
  const age = getAge(pet, today);

  function renderFact(label: string, value: string | null, detail: string | null = null): Html {
    return html`<div>
      <dt>${label}</dt>
      <dd>
        ${value ? html`<strong>${value}</strong>` : renderDetail(t('illness.vetView.notRecorded'))}
        ${renderDetail(detail)}
      </dd>
    </div>`;
  }

  const facts = [
    renderFact(
      t('illness.vetView.age'),
      age && formatter.formatAge(age),
      pet.birthDate && t('vetReport.document.born', { date: formatter.formatDate(pet.birthDate, 'medium') }),
    ),
    renderFact(t('vetReport.document.sex'), describeSex(pet, formatter)),
    renderFact(
      t('vetReport.document.latestWeight'),
      latestWeight &&
        joinDetails(formatter.formatWeight(latestWeight.kg), describeKilograms(latestWeight.kg, formatter)),
      latestWeight && formatter.formatDate(latestWeight.date, 'medium'),
    ),
    renderFact(t('vetReport.document.microchip'), pet.microchipNumber),
    renderFact(t('vetReport.document.vet'), pet.vetName || pet.vetPhone, pet.vetName ? pet.vetPhone : null),
    !pet.allergies && renderFact(t('illness.vetView.allergies'), null),
    pet.archivedOn !== null &&
      pet.archiveReason !== null &&
      renderFact(
        t(`vetReport.document.archived.${pet.archiveReason}`),
        formatter.formatDate(pet.archivedOn, 'medium'),
      ),
  ];
  const allergies = pet.allergies
    ? html`<div class="allergies"><strong>${t('illness.vetView.allergies')}</strong> ${pet.allergies}</div>`
    : null;
  return html`<dl>${facts}</dl>
    ${allergies}`;
}
