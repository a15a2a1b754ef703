export {
  findMunicipalityByCode,
  findMunicipalityByPostalCode,
  findNearestMunicipality,
  listMunicipalities,
} from './lookup';
export { searchMunicipalities } from './search';
