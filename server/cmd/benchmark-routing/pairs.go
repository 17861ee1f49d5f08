package main

import (
	"encoding/csv"
	"fmt"
	"os"
	"slices"
	"strconv"
	"strings"

	"github.com/paulmach/orb"
)

var requiredColumns = []string{"from_lat", "from_lng", "to_lat", "to_lng"}

// pair is a request, with a reference answer whose fields are 0 if the file has none.
type pair struct {
	from, to                   orb.Point
	meters, seconds, stepCount float64
}

func readPairs(path string) ([]pair, error) {
	file, err := os.Open(path)
	if err != nil {
		return nil, err
	}
	defer file.Close()

	rows, err := csv.NewReader(file).ReadAll()
	if err != nil {
		return nil, fmt.Errorf("read %s: %w", path, err)
	}
	if len(rows) < 2 || slices.ContainsFunc(requiredColumns, func(column string) bool { return !slices.Contains(rows[0], column) }) {
		return nil, fmt.Errorf("%s needs the columns %s, and at least one row", path, strings.Join(requiredColumns, ", "))
	}
	var pairs []pair
	for rowIndex, row := range rows[1:] {
		values := map[string]float64{}
		for columnIndex, column := range rows[0] {
			if values[column], err = strconv.ParseFloat(row[columnIndex], 64); err != nil {
				return nil, fmt.Errorf("%s line %d, column %s: %w", path, rowIndex+2, column, err)
			}
		}
		pairs = append(pairs, pair{
			from:   orb.Point{values["from_lng"], values["from_lat"]},
			to:     orb.Point{values["to_lng"], values["to_lat"]},
			meters: values["distance_m"], seconds: values["duration_s"], stepCount: values["step_count"],
		})
	}
	return pairs, nil
}

func formatURLs(pairs []pair, baseURL string, formatPath func(pair) string) []string {
	urls := make([]string, len(pairs))
	for index, p := range pairs {
		urls[index] = strings.TrimSuffix(baseURL, "/") + formatPath(p)
	}
	return urls
}

func formatRoutePath(p pair) string {
	return fmt.Sprintf("/route?from=%v,%v&to=%v,%v", p.from.Lat(), p.from.Lon(), p.to.Lat(), p.to.Lon())
}

func formatOSRMPath(p pair) string {
	return fmt.Sprintf("/route/v1/driving/%v,%v;%v,%v?steps=true&overview=full", p.from.Lon(), p.from.Lat(), p.to.Lon(), p.to.Lat())
}
