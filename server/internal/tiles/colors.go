package tiles

import "image/color"

// The ground is pale, so that the trails that the app draws over it are the only saturated lines.
var (
	landColor        = newColor(0xf3f1e8)
	residentialColor = newColor(0xeeebe3)
	parkColor        = newColor(0xe1eccf)
	meadowColor      = newColor(0xeaf0d3)
	woodColor        = newColor(0xcfe1bd)
	wetlandColor     = newColor(0xdde9d8)
	sandColor        = newColor(0xf7efd2)
	parkingColor     = newColor(0xe6e3dc)
	buildingColor    = newColor(0xd9d3c7)
	waterColor       = newColor(0xa9d0e6)
	streamColor      = newColor(0x8cbfdf)
	contourColor     = newColor(0x8a734a)
	borderColor      = newColor(0xb9b0c0)

	white              = newColor(0xffffff)
	mainRoadColor      = newColor(0xfffdf2)
	roadCasingColor    = newColor(0xcfcabd)
	distantRoadColor   = newColor(0xd3cdb9)
	highwayColor       = newColor(0xfbe3ad)
	highwayCasingColor = newColor(0xdcb978)
	railwayColor       = newColor(0xbcb8b0)
	pathColor          = newColor(0x968d68)

	labelColor      = newColor(0x64748b)
	cityLabelColor  = newColor(0x475569)
	waterLabelColor = newColor(0x3f7ea6)
	parkLabelColor  = newColor(0x55794a)
)

func newColor(rgb uint32) color.RGBA {
	return color.RGBA{R: uint8(rgb >> 16), G: uint8(rgb >> 8), B: uint8(rgb), A: 0xff}
}
