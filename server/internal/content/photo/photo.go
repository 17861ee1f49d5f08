// Package photo validates publishers' pictures and converts them to JPEG files for phones.
package photo

import (
	"bytes"
	"errors"
	"fmt"
	"image"
	"image/color"
	"image/jpeg"
	"io"

	"github.com/kovidgoyal/imaging"
)

const (
	// MaxPixelCount is the largest picture that is decoded.
	MaxPixelCount = 100_000_000
	// EncodingVersion changes whenever Convert's output does, which invalidates cached results.
	EncodingVersion = 1

	fullSizePixels      = 1600
	thumbnailSizePixels = 320
	jpegQuality         = 80
)

// Renditions holds the JPEG files of one picture: upright, in sRGB and without metadata.
type Renditions struct {
	Full, Thumbnail []byte
}

// CheckHeader verifies the format and the dimensions of a picture without decoding its pixels.
func CheckHeader(reader io.Reader) error {
	config, _, err := image.DecodeConfig(reader)
	if err != nil {
		return errors.New("this is not a JPEG, PNG or WebP picture; export it as JPEG (iPhone HEIC pictures need this too)")
	}
	if int64(config.Width)*int64(config.Height) > MaxPixelCount {
		return fmt.Errorf("the picture is %d by %d pixels, over the limit of %d megapixels; export a smaller copy", config.Width, config.Height, MaxPixelCount/1_000_000)
	}
	return nil
}

// Decode returns the upright picture in content.
func Decode(content []byte) (image.Image, error) {
	if err := CheckHeader(bytes.NewReader(content)); err != nil {
		return nil, err
	}
	// The default backends include ImageMagick, whose output differs between machines.
	picture, err := imaging.Decode(bytes.NewReader(content), imaging.Backends(imaging.GO_IMAGE))
	if err != nil {
		return nil, fmt.Errorf("the picture is damaged (%w); export or copy it again", err)
	}
	return picture, nil
}

// Convert returns the renditions of the picture in content. It never enlarges a picture.
func Convert(content []byte) (Renditions, error) {
	picture, err := Decode(content)
	if err != nil {
		return Renditions{}, err
	}
	// JPEG has no transparency.
	full := imaging.PasteOntoBackground(imaging.Fit(picture, fullSizePixels, fullSizePixels, imaging.CatmullRom), color.White)
	thumbnail := imaging.Fit(full, thumbnailSizePixels, thumbnailSizePixels, imaging.CatmullRom)

	var fullFile, thumbnailFile bytes.Buffer
	options := &jpeg.Options{Quality: jpegQuality}
	if err := errors.Join(jpeg.Encode(&fullFile, full, options), jpeg.Encode(&thumbnailFile, thumbnail, options)); err != nil {
		return Renditions{}, fmt.Errorf("encode JPEG: %w", err)
	}
	return Renditions{Full: fullFile.Bytes(), Thumbnail: thumbnailFile.Bytes()}, nil
}
