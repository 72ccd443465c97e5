name: Set up a phone build
description: Installs the npm packages and points the build at the runner's vcpkg.
runs:
  using: composite
  steps:
    - uses: actions/setup-node@v6
      with:
        node-version: 24
        cache: npm
    - run: npm ci
      shell: bash
    - name: Select vcpkg
      run: echo "VCPKG_ROOT=$VCPKG_INSTALLATION_ROOT" >> "$GITHUB_ENV"
      shell: bash
    - name: Cache the vcpkg libraries
      uses: actions/cache@v5
      with:
        path: ~/.cache/vcpkg/archives
        key: vcpkg-${{ runner.os }}-${{ hashFiles('modules/stream-engine/vcpkg.json', 'modules/stream-engine/vcpkg/**') }}
