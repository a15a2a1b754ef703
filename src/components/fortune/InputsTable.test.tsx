import { screen } from '@testing-library/react-native';

import { getFortune, getInputRows } from '@/services/fortune';
import { FORTUNE_PALETTES, PALETTES } from '@/theme';
import { FORTUNE_SUBJECT } from '@test/fortuneSubject';
import { renderComponent } from '@test/renderComponent';

import { InputsTable } from './InputsTable';

it.each(['dark', 'light'] as const)(
  'has a neutral surface and no fortune colour in the %s theme',
  (theme) => {
    const rows = getInputRows(getFortune(FORTUNE_SUBJECT, '2027-07-14').inputs.combined, 'en');

    renderComponent(<InputsTable rows={rows} />, { theme });

    const renderedTree = JSON.stringify(screen.toJSON());
    expect(renderedTree).toContain(PALETTES[theme].surface);
    expect(Object.values(FORTUNE_PALETTES[theme]).filter((color) => renderedTree.includes(color))).toEqual(
      [],
    );
  },
);
