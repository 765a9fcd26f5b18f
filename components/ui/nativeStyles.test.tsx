import { execFileSync } from 'node:child_process';

import { act, render, screen } from '@testing-library/react-native';
import { colorScheme } from 'nativewind';
import { Platform, View } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

import { Button, Card, FilterPills, Text, TextField } from '.';

// Other tests and the browser preview never run NativeWind's native engine. These compile the
// app's stylesheet as Metro does, and check the styles that reach the native views.
let css: string;

beforeAll(() => {
  css = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '-i', 'global.css'],
    {
      env: { ...process.env, NATIVEWIND_OS: Platform.OS },
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );
  setupAllComponents();
});

beforeEach(() => {
  registerCSS(css, { inlineRem: 16 });
  colorScheme.set('light');
});

it('gives text its font, size and palette colour', () => {
  render(<Text variant="title">Rose</Text>);

  expect(screen.getByText('Rose')).toHaveStyle({
    fontFamily: 'PlayfairDisplay_600SemiBold',
    fontSize: 30,
    lineHeight: 38,
    fontVariant: ['lining-nums'],
    color: '#2d3648',
  });
});

it('recolours a mounted card when the theme turns dark', () => {
  render(<Card aria-label="Card">{null}</Card>);

  act(() => colorScheme.set('dark'));

  expect(screen.getByLabelText('Card')).toHaveStyle({
    backgroundColor: '#272a26',
    borderColor: '#383c36',
  });
});

it('converts spacing at 16 pt a rem', () => {
  render(<View testID="row" className="min-h-11 gap-2.5" />);

  expect(screen.getByTestId('row')).toHaveStyle({ minHeight: 44, rowGap: 10, columnGap: 10 });
});

it('prefers an inline colour to the colour of a class', () => {
  render(<Button label="Save" onPress={jest.fn()} />);

  expect(screen.getByRole('button')).toHaveStyle({ backgroundColor: '#46706c', minHeight: 54 });
  expect(screen.getByText('Save')).toHaveStyle({ color: '#FFFFFF' });
});

it('styles a text input', () => {
  render(<TextField label="Name" />);

  expect(screen.getByLabelText('Name')).toHaveStyle({
    fontFamily: 'Onest_400Regular',
    fontSize: 16,
    color: '#2D3648',
  });
});

it('styles the content container of a scroll view', () => {
  render(<FilterPills options={[]} value="all" onChange={jest.fn()} />);

  expect(screen.root.props.contentContainerStyle).toMatchObject({ columnGap: 8, paddingLeft: 20 });
});
