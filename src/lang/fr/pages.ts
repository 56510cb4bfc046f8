import type { pages as english } from '../en/pages';

export const pages: typeof english = {
  help: {
    title: 'Aide',
    sections: [
      [
        'Avant de formater une carte',
        'Dans Comparer, touchez «\u00a0Vérifier une sauvegarde\u00a0». Choisissez la carte, ajoutez chaque disque qui doit contenir ses fichiers, puis touchez Vérifier. Samesum cherche chaque fichier par son contenu, quels que soient son dossier et son nom. Ne formatez qu’après «\u00a0Sauvegardé\u00a0».'
      ],
      [
        'Un téléphone à un seul port',
        'Lancez la vérification avec la carte seule. Quand elle est terminée, remplacez la carte par un disque de sauvegarde et touchez «\u00a0Ajouter une sauvegarde\u00a0». La carte n’est pas relue.'
      ],
      [
        'Vérifier une copie exacte',
        'Dans Comparer, choisissez l’original à gauche et la copie à droite\u00a0: un dossier, un manifeste ou la liste d’empreintes d’un autre outil. «\u00a0Identique\u00a0» signifie que chaque chemin a le même contenu.'
      ],
      [
        'Lire les résultats',
        'Un fichier peut n’exister qu’à gauche ou qu’à droite. Un fichier différent a le même chemin et un autre contenu. Une erreur signale ce qui n’a pas pu être lu\u00a0: on n’en sait donc rien. «\u00a0Chercher les fichiers déplacés\u00a0» associe les fichiers par contenu et liste ceux qui n’ont aucune copie.'
      ],
      [
        'Lu sur le disque',
        'Une copie récente reste un moment en mémoire, où elle paraît saine même si le disque est défaillant. Sous chaque verdict, une ligne indique si les fichiers viennent du disque. Si elle nomme un disque à rebrancher, faites-le et relancez la tâche.'
      ],
      [
        'Surveiller une archive',
        'Dans Empreintes, créez un manifeste, puis épinglez cette tâche. Chaque mois, ouvrez-la et touchez Vérifier. Un suspect est un fichier qui a changé sans trace de modification\u00a0: restaurez-le depuis une autre copie. Touchez ensuite «\u00a0Mettre à jour le manifeste\u00a0» et cochez vos propres changements.'
      ],
      [
        'Une archive qui ne fait que grandir',
        '«\u00a0Ajouter les nouveaux fichiers\u00a0», sur une tâche d’empreintes, ne lit que les fichiers absents du manifeste et en écrit un nouveau. Les anciens ne sont pas revérifiés. Pour un autre manifeste, touchez «\u00a0Compléter un manifeste\u00a0» dans Empreintes.'
      ],
      [
        'Vérifier un téléchargement',
        'Dans Comparer, touchez «\u00a0Vérifier un fichier\u00a0». Choisissez le fichier, puis collez son empreinte ou choisissez une liste.'
      ],
      [
        'Un rapport pour un client',
        'Touchez le crayon près du titre d’une tâche pour la nommer. Touchez ensuite le bouton de partage et choisissez PDF.'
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
        'React Native, Expo, Redux, crypto-es, hash-wasm et Ionicons (licence MIT)\u00a0; Notifee, lz4-java et idb-keyval (licence Apache 2.0)\u00a0; Montserrat et JetBrains Mono (SIL Open Font License).'
      ]
    ]
  }
};
