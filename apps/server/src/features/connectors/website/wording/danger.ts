import { among } from './phrases';

/** A control that says one of these is never used, whatever else it says. */
export const ACTS = among(`
  paye[rz], regle[rz], ^je? (?!consulte|telecharge|vois|visualise|retrouve|accede|affiche)[a-z]+,
  procede[rz], effectue[rz], solder,
  (re)?commande[rz], (nouvelle|meme) (commande|facture), refaire, (re)?passe[rz], r?achete[rz], ajoute[rz],
  annule[rz], resilie[rz], supprime[rz], efface[rz], retire[rz], archive[rz], masque[rz], vide[rz],
  souscri(re|vez), (des|re)?abonne[rz], (des)?inscri(re|vez), adhere[rz], opte[rz], profite[rz],
  accepte[rz], valide[rz], confirme[rz], signe[rz], approuve[rz], refuse[rz], autorise[rz], accuse[rz],
  (des|re)?active[rz], modifie[rz], change[rz], mett(re|ez), enregistre[rz](?! (en|au format|le) pdf),
  parametre[rz], configure[rz], personnalise[rz], cree[rz], duplique[rz], renomme[rz], arrete[rz],
  r?envoye[rz], recev(oir|ez), transmett(re|ez), transfere[rz], partage[rz], demande[rz],
  conteste[rz], reclame[rz], signale[rz], declare[rz], depose[rz], televerse[rz], importe[rz],
  retourne[rz], rembourse[rz], mensualise[rz], reporte[rz], echelonne[rz], marque[rz], recharge[rz],
  renouvele[rz], suspend(re|ez), cloture[rz], ferme[rz], quitte[rz], deconnexion, deconnecte[rz],
  par (e ?mail|mail|courriel|courrier|sms|la poste|voie postale), papier, payante?,
  (?<!(my|your|net|gross) )pay(?! ?(slip|stub|statement|check|history|date|period|and (tax|benefits))), (make|schedule|retry) (a )?payment, settle, check ?out,
  buy, re ?order, (order|purchase) (again|now|more|an?|this|new|duplicates?|cop(y|ies)), (place|new|repeat) (an )?(order|invoice), add, top up,
  cancel, terminate, close, delete, remove, erase, clear, hide, discard, void, ^archive [a-z]+,
  (un)?subscribe, upgrade, downgrade, enroll?, opt (in|out), renew, pause, suspend, stop,
  accept, agree, approve, confirm, acknowledge, authori[sz]e, sign, decline, reject,
  enable, disable, (de|re)?activate, turn (on|off), switch, paperless, paper,
  edit, change, update, set, save(?! (as )?pdf), create, rename,
  (re)?send, ^e ?mail, forward, share, request, receive, dispute, ^report, ^claim, submit, upload,
  ^(split|merge|combine|freeze|defer|postpone|move|transfer|apply|redeem|start|end|join|leave|exit|reset|restore),
  ^((un)?link|(dis)?connect|mail|post|text|notify|remind|try|extend|convert|replace|query|challenge|contest|flag|use|make),
  ^return, ^refund, mark (all )?as, log ?(out|off), signout, (by|via) (e ?mail|post|mail|text|sms)
`);

/** These name a change too, unless they are in the title of something to download. */
export const CHANGES = among(`
  ^(paiement|reglement)(?= (?!et |factur|$)), annulation, resiliation, suppression, souscription, (des)?inscription,
  (des)?activation, modification, changement, contestation, reclamation, demande, envoi,
  mensualisation, dematerialisation, prelevement automatique, facture (electronique|dematerialisee), e facture,
  adresses?, (moyens?|modes?|delais?) de, preferences?, alertes?, notifications?, coordonnees,
  cancellation, auto ?pay, direct debit, e ?billing, address(es)?, payment (methods?|details|plan), alerts?,
  billing (data|info[a-z]*|settings|cycle|frequency),
  (pro|premium) (plan|account), (plan|abonnement) (pro|premium|annuel), (annual|yearly|quarterly|monthly|budget|automatic|consolidated) (billing|invoicing),
  facturation (annuelle|mensuelle|[a-z]+mestrielle|electronique|groupee|au reel)
`);

/** In an address or in markup, where many of the words above are harmless. */
export const ACTS_IN_MARKUP = among(`
  log ?(out|off), sign ?(out|off), deconnexion, deconnecter, disconnect,
  pay(?! ?(slip|stub|statement|check|history|roll)), paynow, payer, regler, checkout, buy, re ?order, commander, add to cart,
  cancel, annuler, resilier, resiliation, terminate, delete, destroy, remove, supprimer, trash,
  (un)?subscribe, souscrire, upgrade, accepter, approve, (de)?activate, (des)?activer, enable, disable,
  paperless, dispute, contester, resend, envoyer
`);

/** The picture on a control that has no words. */
export const ACT_ICONS = among(`
  power (off|settings), exit, door, edit, pen(cil)?, signature, upload, send, envelope, paper plane, mail, share,
  credit card, cart, undo, redo, repeat, file (x|xmark|plus|minus|check)
`);

/** A control that starts with a verb does something, which must be known to be harmless. */
export const STARTS_WITH_VERB =
  /^(?:(?:me|se|m|s|tout|ne plus) )?[a-z]{2,}(?:er|ez|ir|[dti]re)(?![a-z])|^[a-z]+ (?:my|your|this|these|the|me) /;
export const HARMLESS_START = new RegExp(
  `^${
    among(`
      (tout )?(voir|afficher|consulter), consultez, affichez, (re)?telecharge[rz], (pre)?visualise[rz], ouvr(ir|ez), lire,
      accede[rz], aller, retrouve[rz], gere[rz], suiv(re|ez), imprime[rz], obten(ir|ez), recuperer, exporter, generer, editer,
      clique[rz], enregistrer, decouvr(ir|ez), parcourir, trouve[rz], lister, charger, deplier, choisir, selectionner, filtrer, rechercher,
      view, see, show, open, read, preview, download, print, get, find, access, browse, check, manage, track, export, load, select, all, about,
      avoir, centre, registre, trimestre, subscriber, meter, quarter, cover, summer, winter, votre, autre, dernier, premier, dossier, fichier, courrier, lettre, echeancier, calendrier, loyer, janvier, fevrier,
      order, older, earlier, other, customer, member, user, water, power, letter, (septem|octo|novem|decem)ber
    `).source
  }`
);
