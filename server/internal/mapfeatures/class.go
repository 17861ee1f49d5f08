package mapfeatures

// Class is what a feature is. The values are stored: changing them requires a new formatVersion.
type Class uint8

// ClassNone marks an object that the map does not show. Area classes follow it, then line classes,
// then point classes.
const (
	ClassNone Class = iota

	ClassResidential
	ClassPark
	ClassMeadow
	ClassWood
	ClassWetland
	ClassSand
	ClassParking
	ClassWater
	ClassSea
	ClassBuilding

	ClassCoastline
	ClassRiver
	ClassStream
	ClassDitch
	ClassStateBorder
	ClassRunway
	ClassRailway
	ClassPath
	ClassTrack
	ClassServiceRoad
	ClassStreet
	ClassTertiaryRoad
	ClassSecondaryRoad
	ClassPrimaryRoad
	ClassRamp
	ClassTrunkRoad
	ClassMotorway

	ClassPeak
	ClassHamlet
	ClassVillage
	ClassTown
	ClassCity

	// ClassCount is one more than the highest class.
	ClassCount
)

// IsArea reports whether features of class c consist of rings.
func (c Class) IsArea() bool {
	return c > ClassNone && c < ClassCoastline
}

// IsPoint reports whether features of class c consist of one point.
func (c Class) IsPoint() bool {
	return c >= ClassPeak
}
