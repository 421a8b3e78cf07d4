package file

import (
	"bytes"
	"encoding/binary"
	"image"

	"github.com/kovidgoyal/imaging"
)

const (
	orientationTag  = 0x0112
	tiffHeaderBytes = 8
	tiffEntryBytes  = 12
)

// readOrientation returns the EXIF orientation of a JPEG, or 0 if it has none. It reads only the first
// directory: imaging's EXIF parser follows every link, and never returns from a cycle of two.
func readOrientation(data []byte) uint16 {
	_, tiff, _ := bytes.Cut(data, []byte("Exif\x00\x00"))
	if len(tiff) < tiffHeaderBytes {
		return 0
	}
	var byteOrder binary.ByteOrder = binary.BigEndian
	if tiff[0] == 'I' {
		byteOrder = binary.LittleEndian
	}
	directoryOffset := int64(byteOrder.Uint32(tiff[4:]))
	if directoryOffset+2 > int64(len(tiff)) {
		return 0
	}
	entries := tiff[directoryOffset+2:]
	for index := range min(int(byteOrder.Uint16(tiff[directoryOffset:])), len(entries)/tiffEntryBytes) {
		if entry := entries[index*tiffEntryBytes:]; byteOrder.Uint16(entry) == orientationTag {
			return byteOrder.Uint16(entry[8:])
		}
	}
	return 0
}

func applyOrientation(photo image.Image, orientation uint16) image.Image {
	switch orientation {
	case 2:
		return imaging.FlipH(photo)
	case 3:
		return imaging.Rotate180(photo)
	case 4:
		return imaging.FlipV(photo)
	case 5:
		return imaging.Transpose(photo)
	case 6:
		return imaging.Rotate270(photo)
	case 7:
		return imaging.Transverse(photo)
	case 8:
		return imaging.Rotate90(photo)
	default:
		return photo
	}
}
