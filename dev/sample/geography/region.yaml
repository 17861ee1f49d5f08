# The real rivers and highways, approximated. A waypoint is "Town ST" or [latitude, longitude].
rivers: # From the source to the mouth. width is in meters, at the mouth.
  - name: Delaware River
    width: 750
    through:
      [
        [41.05, -75.02],
        [40.97, -75.13],
        [40.91, -75.08],
        [40.83, -75.09],
        [40.77, -75.18],
        [40.69, -75.2],
        [40.59, -75.19],
        [40.56, -75.1],
        [40.52, -75.065],
        [40.42, -75.06],
        [40.4, -74.98],
        [40.365, -74.948],
        [40.295, -74.868],
        [40.21, -74.768],
        [40.15, -74.725],
        [40.125, -74.8],
        [40.08, -74.87],
        [40.02, -75.03],
        [39.96, -75.13],
        [39.9, -75.135],
        [39.875, -75.19],
        [39.852, -75.27],
      ]
  - name: Schuylkill River
    width: 200
    through:
      [
        [40.65, -76.12],
        [40.58, -76.02],
        [40.52, -75.99],
        [40.42, -75.945],
        [40.33, -75.935],
        [40.27, -75.81],
        [40.24, -75.66],
        [40.19, -75.55],
        [40.135, -75.5],
        [40.105, -75.42],
        [40.108, -75.345],
        [40.07, -75.3],
        [40.01, -75.2],
        [39.955, -75.183],
        [39.92, -75.205],
        [39.877, -75.192],
      ]
  - name: Lehigh River
    width: 150
    through:
      [
        [41.02, -75.74],
        [40.87, -75.73],
        [40.82, -75.69],
        [40.785, -75.605],
        [40.72, -75.53],
        [40.66, -75.48],
        [40.605, -75.45],
        [40.615, -75.37],
        [40.645, -75.28],
        [40.689, -75.2],
      ]
  - name: Perkiomen Creek
    width: 50
    through:
      [
        [40.47, -75.57],
        [40.37, -75.5],
        [40.3, -75.46],
        [40.24, -75.455],
        [40.18, -75.445],
        [40.112, -75.455],
      ]
  - name: Brandywine Creek
    width: 60
    through:
      [
        [40.11, -75.85],
        [40.06, -75.73],
        [39.99, -75.695],
        [39.92, -75.645],
        [39.87, -75.595],
        [39.8, -75.575],
        [39.745, -75.54],
        [39.715, -75.51],
      ]
  - name: Neshaminy Creek
    width: 50
    through:
      [
        [40.3, -75.24],
        [40.28, -75.13],
        [40.26, -75.02],
        [40.21, -74.95],
        [40.14, -74.925],
        [40.068, -74.905],
      ]
  - name: Tohickon Creek
    width: 35
    through: [[40.46, -75.34], [40.465, -75.22], [40.445, -75.12], [40.425, -75.062]]
  - name: Octoraro Creek
    width: 40
    through: [[39.95, -75.99], [39.86, -76.02], [39.76, -76.05], [39.66, -76.15]]
  - name: Raritan River
    width: 160
    through:
      [
        [40.76, -74.82],
        [40.62, -74.91],
        [40.51, -74.8],
        [40.555, -74.66],
        [40.55, -74.53],
        [40.495, -74.43],
        [40.495, -74.27],
      ]
  - name: Rancocas Creek
    width: 120
    through:
      [[39.97, -74.55], [39.975, -74.7], [39.995, -74.82], [40.015, -74.91], [40.042, -74.975]]
  - name: Mullica River
    width: 120
    through: [[39.77, -74.87], [39.735, -74.73], [39.66, -74.68], [39.622, -74.63]]
  - name: Wading River
    width: 70
    through: [[39.85, -74.54], [39.76, -74.545], [39.68, -74.54], [39.625, -74.5]]
  - name: Great Egg Harbor River
    width: 260
    through:
      [
        [39.76, -74.94],
        [39.62, -74.88],
        [39.52, -74.79],
        [39.44, -74.72],
        [39.35, -74.705],
        [39.3, -74.63],
      ]
  - name: Maurice River
    width: 130
    through: [[39.68, -75.07], [39.56, -75.075], [39.45, -75.075], [39.378, -75.037]]
  - name: Salem River
    width: 140
    through: [[39.62, -75.24], [39.66, -75.35], [39.66, -75.44], [39.6, -75.47], [39.57, -75.52]]
  - name: Toms River
    width: 70
    through: [[40.15, -74.4], [40.06, -74.28], [39.97, -74.22], [39.944, -74.18]]

motorways:
  - name: Delaware Expressway
    ref: I 95
    through:
      [
        [39.57, -76.12],
        [39.635, -75.95],
        Elkton MD,
        Brookside DE,
        Newport DE,
        Wilmington DE,
        [39.81, -75.48],
        Upland PA,
        [39.885, -75.28],
        [39.91, -75.16],
        [39.97, -75.145],
        [40.03, -75.05],
        [40.11, -74.91],
        Levittown PA,
        Ewing NJ,
      ]
  - name: Pennsylvania Turnpike
    ref: I 276
    through:
      [
        [40.23, -76.12],
        [40.155, -75.89],
        Lionville PA,
        King of Prussia PA,
        Plymouth Meeting PA,
        Fort Washington PA,
        Willow Grove PA,
        Trevose PA,
        [40.11, -74.91],
        [40.095, -74.73],
      ]
  - name: Northeast Extension
    ref: I 476
    through:
      [
        Upland PA,
        Broomall PA,
        Radnor PA,
        Plymouth Meeting PA,
        Kulpsville PA,
        [40.43, -75.42],
        Wescosville PA,
        Schnecksville PA,
        [40.84, -75.66],
        [41.0, -75.64],
      ]
  - name: Lehigh Valley Thruway
    ref: I 78
    through:
      [
        [40.52, -76.12],
        Hamburg PA,
        [40.575, -75.76],
        Wescosville PA,
        Hellertown PA,
        [40.665, -75.15],
        [40.635, -74.91],
        [40.645, -74.64],
        [40.69, -74.38],
        Newark NJ,
      ]
  - name: Schuylkill Expressway
    ref: I 76
    through:
      [
        King of Prussia PA,
        Bala-Cynwyd PA,
        [39.955, -75.2],
        [39.91, -75.16],
        Bellmawr NJ,
        Turnersville NJ,
      ]
  - name: New Jersey Turnpike
    ref: NJTP
    through:
      [
        Newport DE,
        [39.68, -75.48],
        Swedesboro NJ,
        Bellmawr NJ,
        Mount Laurel NJ,
        [40.095, -74.73],
        Hightstown NJ,
        East Brunswick NJ,
        [40.55, -74.3],
        Linden NJ,
        Newark NJ,
        [40.98, -74.08],
      ]
  - name: Atlantic City Expressway
    ref: ACE
    through:
      [
        Turnersville NJ,
        Sicklerville NJ,
        [39.6, -74.82],
        [39.47, -74.65],
        [39.42, -74.56],
        Atlantic City NJ,
      ]
  - name: Garden State Parkway
    ref: GSP
    through:
      [
        Rio Grande NJ,
        Cape May Court House NJ,
        [39.21, -74.71],
        [39.33, -74.61],
        [39.42, -74.56],
        Port Republic NJ,
        [39.63, -74.41],
        Manahawkin NJ,
        Toms River NJ,
        [40.14, -74.12],
        Tinton Falls NJ,
        Matawan NJ,
        [40.55, -74.3],
      ]
  - name: Central Jersey Expressway
    ref: I 195
    through: [Ewing NJ, Robbinsville NJ, [40.165, -74.4], [40.14, -74.12]]

highways:
  - {
      name: Baltimore Pike,
      ref: US 1,
      through:
        [
          Rising Sun MD,
          Oxford PA,
          West Grove PA,
          Kennett Square PA,
          Chester Heights PA,
          Media PA,
          Drexel Hill PA,
          [40.015, -75.16],
        ],
    }
  - {
      name: Brunswick Pike,
      ref: US 1,
      through:
        [
          [40.015, -75.16],
          Trevose PA,
          Trenton NJ,
          Princeton NJ,
          New Brunswick NJ,
          Rahway NJ,
          Elizabeth NJ,
        ],
    }
  - {
      name: Lincoln Highway,
      ref: US 30,
      through:
        [
          [40.01, -76.1],
          Parkesburg PA,
          Coatesville PA,
          Downingtown PA,
          Exton PA,
          Paoli PA,
          Wayne PA,
          Ardmore PA,
          Philadelphia PA,
        ],
    }
  - {
      name: White Horse Pike,
      ref: US 30,
      through:
        [
          Philadelphia PA,
          Camden NJ,
          Lindenwold NJ,
          Berlin NJ,
          Hammonton NJ,
          Egg Harbor City NJ,
          Absecon NJ,
          Atlantic City NJ,
        ],
    }
  - {
      name: DeKalb Pike,
      ref: US 202,
      through:
        [
          Wilmington DE,
          West Chester PA,
          Malvern PA,
          King of Prussia PA,
          Norristown PA,
          Montgomeryville PA,
          Doylestown PA,
          New Hope PA,
          [40.51, -74.86],
          Bridgewater NJ,
          Parsippany NJ,
        ],
    }
  - {
      name: Benjamin Franklin Highway,
      ref: US 422,
      through:
        [
          King of Prussia PA,
          Trappe PA,
          Pottstown PA,
          Amity Gardens PA,
          Reading PA,
          Wernersville PA,
        ],
    }
  - {
      name: Allentown Pike,
      ref: US 222,
      through:
        [Reamstown PA, Reading PA, Blandon PA, Kutztown PA, Allentown PA, Bethlehem PA, Easton PA],
    }
  - {
      name: Pottstown Pike,
      ref: PA 100,
      through:
        [West Chester PA, Exton PA, Pottstown PA, Boyertown PA, Macungie PA, Breinigsville PA],
    }
  - {
      name: Bethlehem Pike,
      ref: PA 309,
      through:
        [
          [40.015, -75.16],
          Flourtown PA,
          Montgomeryville PA,
          Sellersville PA,
          Quakertown PA,
          Allentown PA,
          Schnecksville PA,
          Tamaqua PA,
          Hazleton PA,
        ],
    }
  - {
      name: Easton Road,
      ref: PA 611,
      through:
        [
          Philadelphia PA,
          Willow Grove PA,
          Doylestown PA,
          Plumsteadville PA,
          [40.5, -75.16],
          [40.59, -75.215],
          Easton PA,
          Wind Gap PA,
          Stroudsburg PA,
        ],
    }
  - {
      name: Gap Newport Pike,
      ref: PA 41,
      through: [Parkesburg PA, [39.88, -75.91], West Grove PA, Hockessin DE, Wilmington DE],
    }
  - { name: Pottsville Pike, ref: PA 61, through: [Reading PA, Hamburg PA, Orwigsburg PA] }
  - {
      name: DuPont Highway,
      ref: US 13,
      through:
        [Wilmington DE, Bear DE, Middletown DE, Smyrna DE, Dover DE, Harrington DE, Greenwood DE],
    }
  - {
      name: Harding Highway,
      ref: US 40,
      through:
        [
          Elkton MD,
          Bear DE,
          Wilmington Manor DE,
          [39.68, -75.48],
          Woodstown NJ,
          Elmer NJ,
          Buena NJ,
          Mays Landing NJ,
          Pleasantville NJ,
        ],
    }
  - {
      name: Delsea Drive,
      ref: NJ 47,
      through:
        [
          Camden NJ,
          Woodbury NJ,
          Glassboro NJ,
          Vineland NJ,
          Millville NJ,
          [39.27, -74.95],
          [39.19, -74.82],
          [39.1, -74.86],
          Rio Grande NJ,
          Cape May NJ,
        ],
    }
  - {
      name: Shiloh Pike,
      ref: NJ 49,
      through: [[39.68, -75.48], Salem NJ, Bridgeton NJ, Millville NJ, [39.29, -74.75]],
    }
  - {
      name: Marlton Pike,
      ref: NJ 70,
      through: [Camden NJ, Marlton NJ, Leisuretowne NJ, [39.9, -74.58], Lakehurst NJ, Brielle NJ],
    }
  - {
      name: Barnegat Road,
      ref: NJ 72,
      through: [[39.9, -74.58], [39.8, -74.42], Manahawkin NJ, Ship Bottom NJ],
    }
  - {
      name: Trenton Road,
      ref: US 206,
      through:
        [
          Hammonton NJ,
          [39.78, -74.735],
          Vincentown NJ,
          Bordentown NJ,
          Trenton NJ,
          Pennington NJ,
          [40.51, -74.86],
          [40.76, -74.98],
          [40.98, -74.96],
        ],
    }
