@import 'tailwindcss' source(none);
@import 'uniwind';
@import '@gaugewalk/ui/mobile.css';

@source './app';
@source './src';
