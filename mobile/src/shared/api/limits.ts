// The server enforces these limits. The app also checks them, to refuse a change while offline.
export const MAX_PLAN_ITEMS = 200;
export const MAX_PLAN_MEMBERS = 20;
export const MAX_OWNED_PLANS = 50;
export const MAX_PLAN_DAYS = 366;
export const MAX_NOTE_LENGTH = 500;
export const MAX_TITLE_LENGTH = 40;
export const MAX_PLACE_NAME_LENGTH = 200;
export const MAX_QUERY_LENGTH = 200;
