import { useCatalogue } from '../../hooks/useCatalogue';

/** Mounted while an agent is signed in, so that the projects are on the phone before the signal goes. */
export default function CatalogueSync(): null {
  useCatalogue();
  return null;
}
