import type { PageLayout } from '../../sharing/fileSharing';

const A4: PageLayout = { width: 595, height: 842, margin: 44 };
const LETTER: PageLayout = { ...A4, width: 612, height: 792 };

const REGIONS_WITH_LETTER = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getPageLayout(regionCode: string | null): PageLayout {
  return REGIONS_WITH_LETTER.includes(regionCode ?? '') ? LETTER : A4;
}
