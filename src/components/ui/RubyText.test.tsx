import { screen } from '@testing-library/react-native';
import { processColor, StyleSheet } from 'react-native';

import { renderComponent } from '@test/renderComponent';

import { RubyText } from './RubyText';

const MARKUP = '{土用|どよう}の{丑|うし}の日です。';

it('gives a screen reader the paragraph as one string, without its readings', () => {
  renderComponent(<RubyText>{MARKUP}</RubyText>);

  expect(screen.getAllByText(/./).map(({ props }) => props.children)).toEqual(['土用の丑の日です。']);
});

it('gives that string a colour other than 0, which Android would draw black', () => {
  renderComponent(<RubyText>{MARKUP}</RubyText>);

  const { color } = StyleSheet.flatten(screen.getByText('土用の丑の日です。').props.style);

  expect(processColor(color)).toBe(0x00ffffff);
});

it('shows the readings', () => {
  renderComponent(<RubyText>{MARKUP}</RubyText>);

  expect(screen.getByText('どよう', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('leaves the readings out when furigana is off', () => {
  renderComponent(<RubyText>{MARKUP}</RubyText>, { isFuriganaVisible: false });

  expect(screen.queryByText('どよう', { includeHiddenElements: true })).toBeNull();
});
