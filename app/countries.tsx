export { CountriesScreen as default } from '@/components/countries/CountriesScreen';
