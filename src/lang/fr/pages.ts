import type { pages as english } from '../en/pages';

export const pages: typeof english = {
  help: {
    title: 'Aide',
    sections: [
      [
        'Vérifier une copie',
        'Dans Comparer, choisissez l’original à gauche et la copie à droite. Samesum lit les deux et compare l’empreinte SHA-256 de chaque fichier.'
      ],
      [
        'Avant de formater une carte',
        'Débranchez le disque qui contient la copie, rebranchez-le, puis comparez. Sinon, une copie récente peut être lue en mémoire et non sur le disque. Ne formatez qu’après «\u00a0Identique\u00a0».'
      ],
      [
        'Vérifier une sauvegarde plus tard',
        'Dans Empreintes, créez un manifeste et gardez-le avec la sauvegarde. Plus tard, ouvrez cette tâche et touchez Vérifier, ou comparez le manifeste au dossier.'
      ],
      [
        'Lire les résultats',
        'Un fichier peut n’exister qu’à gauche ou qu’à droite. Un fichier différent a le même chemin et un autre contenu. Une erreur signale ce qui n’a pas pu être lu\u00a0: on n’en sait donc rien. Les dossiers vides ne sont pas comparés.'
      ],
      [
        'Fichiers déplacés ou renommés',
        'Quand chaque côté a ses propres fichiers, touchez «\u00a0Chercher les fichiers déplacés\u00a0». Samesum les associe par contenu et indique combien n’ont aucune copie.'
      ],
      [
        'Une archive qui grandit',
        '«\u00a0Ajouter les nouveaux fichiers\u00a0» ne lit que les fichiers absents d’un manifeste et en écrit un nouveau. L’ancien reste intact. Pour un autre manifeste, passez par Réglages.'
      ],
      [
        'Tâches longues',
        'Vous pouvez mettre une tâche en pause et la reprendre plus tard. Une tâche interrompue attend dans Tâches et reprend là où elle s’était arrêtée.'
      ],
      [
        'Sur un ordinateur',
        'Un manifeste est un fichier de sommes de contrôle standard. Dans le dossier qu’il décrit, lancez\u00a0: sha256sum -c nom.sha256'
      ]
    ]
  },
  privacy: {
    title: 'Confidentialité',
    sections: [
      [
        'Rien ne quitte votre appareil',
        'Samesum n’a ni compte, ni publicité, ni suivi. Il n’a pas l’autorisation d’utiliser Internet.'
      ],
      [
        'Vos fichiers',
        'Samesum ne lit que les dossiers et fichiers que vous choisissez, et n’écrit que les manifestes et rapports que vous créez.'
      ],
      [
        'Ce qui est conservé',
        'Vos réglages et l’historique des tâches\u00a0: chemins, tailles, dates et empreintes. Ils restent sur cet appareil, hors des sauvegardes en ligne. Supprimer une tâche efface sa fiche.'
      ],
      [
        'Position des photos',
        'Android efface la position inscrite dans les photos et vidéos si l’application n’a pas le droit de la voir, ce qui change leur empreinte. Samesum ne demande cette autorisation que pour lire les fichiers tels qu’ils sont.'
      ]
    ]
  },
  about: {
    title: 'À propos',
    sections: [
      [
        'La preuve qu’une copie est fidèle',
        'Samesum écrit des manifestes SHA-256 et compare dossiers et manifestes, hors ligne.'
      ],
      [
        'Logiciels libres utilisés',
        'React Native, Expo, Redux, crypto-es, hash-wasm et Ionicons (licence MIT)\u00a0; Notifee (licence Apache 2.0)\u00a0; Montserrat et JetBrains Mono (SIL Open Font License).'
      ]
    ]
  }
};
