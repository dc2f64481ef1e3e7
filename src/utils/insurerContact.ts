export const INSURER_HELPLINE = '800 190 590';
export const INSURER_HELPLINE_URL = 'tel:800190590';
export const INSURER_PAGE_URL = 'https://skierowania.nfz.gov.pl/';
