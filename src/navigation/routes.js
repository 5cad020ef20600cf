export const ROUTES = {
  home: 'Home',
  loadingScan: 'LoadingScan',
  confirmChampions: 'ConfirmChampions',
  editChampions: 'EditChampions',
  matchHub: 'MatchHub',
  augmentScan: 'AugmentScan',
  manualOffer: 'ManualOffer',
  pickResult: 'PickResult',
  endMatch: 'EndMatch',
  history: 'History',
  matchDetail: 'MatchDetail',
  settings: 'Settings',
};
