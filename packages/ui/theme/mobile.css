/* The phone's theme. Import this file after Tailwind and uniwind. */
@import './tokens.css';

@source '../src';

@theme {
  /* React Native needs one family per weight. The names are the keys that UiProvider loads. */
  --font-body: 'SourceSans3_400Regular';
  --font-body-semibold: 'SourceSans3_600SemiBold';
  --font-heading: 'Montserrat_600SemiBold';
  --font-heading-bold: 'Montserrat_700Bold';

  --text-*: initial;
  --text-xs: 14px;
  --text-xs--line-height: 18px;
  --text-sm: 15px;
  --text-sm--line-height: 20px;
  --text-md: 16px;
  --text-md--line-height: 22px;
  --text-base: 17px;
  --text-base--line-height: 23px;
  --text-lg: 19px;
  --text-lg--line-height: 25px;
  --text-xl: 22px;
  --text-xl--line-height: 28px;
  --text-2xl: 28px;
  --text-2xl--line-height: 35px;
  --text-3xl: 34px;
  --text-3xl--line-height: 42px;
  --text-5xl: 52px;
  --text-5xl--line-height: 62px;

  /* Fields and tiles use xl; cards and buttons, 2xl; sheets and dialogs, 3xl. */
  --radius-xl: 12px;
  --radius-2xl: 16px;
  --radius-3xl: 24px;
}
