package photo_test

import (
	"bytes"
	"encoding/binary"
	"image"
	"image/jpeg"
	"image/png"
	"testing"

	"github.com/stretchr/testify/require"

	"sassafras/internal/content/contenttest"
	"sassafras/internal/content/photo"
)

// exifRotatedClockwise is an APP1 segment with orientation 6, followed by text that stands for a location.
const exifRotatedClockwise = "\xff\xe1\x00\x2aExif\x00\x00MM\x00\x2a\x00\x00\x00\x08" +
	"\x00\x01\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00\x00\x00\x00\x00" + "LOCATION"

func convertPicture(t *testing.T, content string) photo.Renditions {
	renditions, err := photo.Convert([]byte(content))
	require.NoError(t, err)
	return renditions
}

func decodeJPEG(t *testing.T, content []byte) image.Image {
	picture, err := jpeg.Decode(bytes.NewReader(content))
	require.NoError(t, err)
	return picture
}

func encodeRotatedJPEG(t *testing.T) string {
	plain := contenttest.EncodeJPEG(t, 64, 32, 255)
	return plain[:2] + exifRotatedClockwise + plain[2:]
}

func TestALargePictureIsReducedAndGetsAThumbnail(t *testing.T) {
	renditions := convertPicture(t, contenttest.EncodeJPEG(t, 2000, 500, 255))

	require.Equal(t, image.Pt(1600, 400), decodeJPEG(t, renditions.Full).Bounds().Size())
	require.Equal(t, image.Pt(320, 80), decodeJPEG(t, renditions.Thumbnail).Bounds().Size())
}

func TestARotatedPictureIsMadeUpright(t *testing.T) {
	picture := decodeJPEG(t, convertPicture(t, encodeRotatedJPEG(t)).Full)

	bottomRed, _, _, _ := picture.At(16, 56).RGBA()
	require.Equal(t, image.Pt(32, 64), picture.Bounds().Size())
	require.Greater(t, bottomRed, uint32(0xe000))
}

func TestMetadataIsRemoved(t *testing.T) {
	full := string(convertPicture(t, encodeRotatedJPEG(t)).Full)

	require.NotContains(t, full, "Exif")
	require.NotContains(t, full, "LOCATION")
}

func TestTransparencyBecomesWhite(t *testing.T) {
	var content bytes.Buffer
	require.NoError(t, png.Encode(&content, image.NewNRGBA(image.Rect(0, 0, 8, 8))))

	_, green, _, _ := decodeJPEG(t, convertPicture(t, content.String()).Full).At(4, 4).RGBA()

	require.Greater(t, green, uint32(0xf000))
}

func TestTooManyPixelsAreRefusedFromTheHeader(t *testing.T) {
	content := []byte(contenttest.EncodeJPEG(t, 8, 8, 255))
	sizeOffset := bytes.Index(content, []byte{0xff, 0xc0}) + 5
	binary.BigEndian.PutUint16(content[sizeOffset:], 20_000)
	binary.BigEndian.PutUint16(content[sizeOffset+2:], 20_000)

	_, err := photo.Convert(content)

	require.ErrorContains(t, err, "over the limit of 100 megapixels")
}

func TestATruncatedPictureIsRefused(t *testing.T) {
	content := contenttest.EncodeJPEG(t, 400, 400, 255)

	_, err := photo.Convert([]byte(content[:len(content)/2]))

	require.ErrorContains(t, err, "damaged")
}
